import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Sends one chat frame on a socket of its own, and gives the `ack` or `error` frame that answers it. */
async function exchange(person, fields, answerType) {
  const socket = await person.socket();
  socket.send({ type: 'message', clientId: randomUUID(), ...fields });
  return socket.next(answerType).finally(socket.close);
}

export const say = async (person, fields) => (await exchange(person, fields, 'ack')).data;

/** Asserts that the message is refused with `expected`, such as '404 not_found', and gives the error. */
export async function refusedToSay(expected, person, fields) {
  const { status, error } = await exchange(person, fields, 'error');
  assert.equal(`${status} ${error.code}`, expected);
  return error;
}

export const textsAt = async (person, path) => (await person.get(path)).items.map(({ text }) => text);
