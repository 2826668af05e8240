import { replaceEqualDeep } from '@tanstack/react-query';
import { useOutboxStore } from '@/stores/outbox';
import { storageWithRoom } from '../cache/persistence';
import { serverNow } from '../clock';
import { newId } from '../device/ids';
import { photoExists } from '../device/photo-files';
import { exclusive, onOtherTabWrite } from '../device/tabs';
import { createOutbox } from '../delivery/outbox/outbox';
import { outboxPrefix } from '../delivery/outbox/records';
import { RequestError } from '../delivery/request-error';
import { createTransport } from './transport';

export { markStep } from '../delivery/outbox/mark-step';
export { hasPhoto, uploadStep } from '../delivery/outbox/upload-step';

const clock = {
  now: serverNow,
  setTimeout: (action, ms) => setTimeout(action, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

let outbox = null;

function publish(items, kinds) {
  const unsentCount = items.filter((item) => !kinds[item.kind].silent).length;
  useOutboxStore.setState((known) => replaceEqualDeep(known, { items, unsentCount }), true);
}

/** Opens the session's outbox, and gives the function that closes it. Closing leaves its items in storage. */
export function openOutbox(session, kinds) {
  const opened = createOutbox({
    userId: session.userId,
    kinds,
    storage: storageWithRoom,
    lock: (task) => exclusive('outbox', task),
    transport: createTransport(session),
    files: { exists: photoExists },
    clock,
    newId,
    onChange: (items) => publish(items, kinds),
  });
  outbox = opened;
  const stopListening = onOtherTabWrite(outboxPrefix(session.userId), opened.reload);
  return () => {
    stopListening();
    opened.stop();
    outbox = null;
    publish([], kinds);
  };
}

/** Saves `{ kind, lane, payload, photo }` on the phone, and resolves with the item once it is safe there. */
export async function enqueue(item) {
  if (!outbox) throw new RequestError({ code: 'session_ended' });
  return outbox.add(item).catch((error) => {
    throw new RequestError({ code: 'storage_full', message: error.message });
  });
}

export const retryItem = (id) => outbox?.retry(id);
export const discardItem = (id) => outbox?.discard(id);
export const dropItemPhoto = (id) => outbox?.dropPhoto(id);
export const loadOutbox = async () => outbox?.reload();
export const drainOutbox = async () => outbox?.drain();
export const outboxItems = () => useOutboxStore.getState().items;

/** For items that no screen shows any more, of which sign-out would warn for ever. */
export const discardItems = (kind, isGone) =>
  Promise.all(
    outboxItems()
      .filter((item) => item.kind === kind && isGone(item))
      .map(({ id }) => discardItem(id)),
  );
