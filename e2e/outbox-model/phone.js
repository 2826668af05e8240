import { APP_BUILD } from '@ras/rules/release';
import { fileForm } from '../../backend/testing/client.js';
import { errorOf } from '../../frontend/services/delivery/answers.js';
import { readingKind } from '../../frontend/services/delivery/reading-kind.js';
import { noAnswer } from '../../frontend/services/delivery/request-error.js';
import { createDevice, startOutbox } from '../../frontend/services/delivery/testing/outbox-rig.js';

const FAULT_RATE = 0.09;

// What a proxy or a Wi-Fi sign-in page says in the server's place.
const STAND_INS = [
  { status: 200, data: { ok: true } },
  { status: 200, data: { id: 'proxy', key: 'proxy', status: 'accepted' } },
  { status: 200, data: '<html>Sign in to use this network</html>' },
  { status: 401, data: { error: { code: 'unauthorized' } } },
  { status: 403, data: { error: { code: 'blocked' } } },
  { status: 502, data: '<html>Bad Gateway</html>' },
].map((answer) => ({ ...answer, headers: {} }));

/** A phone that runs the real outbox over a bad line to the real server. `people` take turns on it. */
export function createPhone({ random, photoBytes, people }) {
  const device = createDevice();
  const phone = { device, people, online: true, faulty: true, stragglers: [], faults: 0 };
  const strikes = () => phone.faulty && random.chance(FAULT_RATE) && ++phone.faults;

  async function answerTo(person, request) {
    if (!phone.online || strikes()) throw noAnswer();
    if (strikes()) return random.pick(STAND_INS);
    if (strikes()) {
      // The phone gives up, and the request reaches the server later, perhaps after newer ones.
      phone.stragglers.push(() => person.request(...request));
      throw noAnswer();
    }
    const { status, headers, body } = await person.request(...request);
    if (!phone.online || strikes()) throw noAnswer();
    const outdated = strikes() && { 'x-oldest-app-build': APP_BUILD + 1 };
    return { status, data: body, headers: { ...Object.fromEntries(headers), ...outdated } };
  }

  async function call(person, ...request) {
    const answer = await answerTo(person, request);
    const error = errorOf(answer);
    if (error) throw error;
    return answer.data;
  }

  const { setItem } = device.storage;
  device.storage.setItem = (key, text) =>
    strikes() ? Promise.reject(new Error('disk full')) : setItem(key, text);

  /** Kills the app, leaving its requests in flight, and starts it as `person`. */
  phone.launch = async (person) => {
    phone.outbox?.stop();
    const transport = {
      reach: () => (phone.online ? undefined : Promise.reject(noAnswer())),
      request: (...request) => call(person, ...request),
      upload: async () => (await call(person, 'POST', '/media', fileForm(photoBytes))).key,
    };
    phone.user = person;
    phone.outbox = startOutbox(device, { userId: person.id, kinds: { reading: readingKind }, transport });
    await phone.outbox.reload();
  };

  return phone;
}
