import { server } from '@/testing/server';
import { enterCode } from './index';

test('a code that a try with no answer may have used up is not simply called wrong', async () => {
  const refusalOf = (code) => enterCode('+79120000001', code).catch((error) => error.code);
  server.routes['POST /auth/verify'] = () => {
    throw { status: 400, code: 'wrong_code', attemptsLeft: 4 };
  };
  server.answersToLose = 1;
  expect(await refusalOf('111111')).toBe('offline');
  expect(await refusalOf('111111')).toBe('code_maybe_used');
  expect(await refusalOf('222222')).toBe('wrong_code');
});
