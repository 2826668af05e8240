import { readingKind } from '../../frontend/services/delivery/reading-kind.js';
import { noAnswer, refusal } from '../../frontend/services/delivery/request-error.js';
import { createDevice, startOutbox } from '../../frontend/services/delivery/testing/outbox-rig.js';
import { fileForm } from '../../backend/testing/client.js';

const FAULT_RATE = 0.12;

/** A phone that runs the real outbox over a bad line to the real server. */
export function createPhone({ random, photoBytes }) {
  const device = createDevice();
  const phone = { device, online: true, faulty: true, outbox: null, user: null, stragglers: [], faults: 0 };
  const strikes = () => phone.faulty && random.chance(FAULT_RATE) && ++phone.faults;

  async function call(person, ...request) {
    if (!phone.online || strikes()) throw noAnswer();
    if (strikes()) {
      // The phone gives up, and the request reaches the server later, perhaps after newer ones.
      phone.stragglers.push(() => person.request(...request));
      throw noAnswer();
    }
    const { status, body } = await person.request(...request);
    if (!phone.online || strikes()) throw noAnswer();
    if (status !== 200) throw refusal(status, body.error);
    return body;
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
