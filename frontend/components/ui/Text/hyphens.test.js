import { withSoftHyphens } from './hyphens';

test.each([
  ['Электроэнергия', 'Элек-тро-энер-гия'],
  ['Здравствуйте, это диспетчер', 'Здрав-ствуйте, это диспетчер'],
  ['конфиденциальности', 'кон-фи-ден-циаль-ности'],
  ['Notifications +7 300 000-00-02', 'Notifications +7 300 000-00-02'],
])('%s may break as %s', (text, expected) => {
  expect(withSoftHyphens(text).replaceAll('\u00ad', '-')).toBe(expected);
});
