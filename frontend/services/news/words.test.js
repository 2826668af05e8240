import { gistOf } from './words';

test.each([
  ['Уважаемые жители!\n\nГорячую воду отключат.', 'Горячую воду отключат.'],
  ['Dear owners,\nYou are invited.', 'You are invited.'],
  ['Уважаемые жители!', 'Уважаемые жители!'],
  ['Уважаемые жители, воды не будет!\nЗапаситесь.', 'Уважаемые жители, воды не будет!\nЗапаситесь.'],
  ['Внимание!\nПожар.', 'Внимание!\nПожар.'],
])('an excerpt of %j starts at %j', (body, gist) => {
  expect(gistOf(body)).toBe(gist);
});
