import { createMutex } from '@ras/rules/support/mutex';

// A page served over plain HTTP has no locks, and there only this tab's tasks take turns.
const inTurn = createMutex();

export const exclusive = (name, task) => navigator.locks?.request(name, task) ?? inTurn(task);

export function onOtherTabWrite(prefix, listener) {
  const onStorage = ({ key }) => key?.startsWith(prefix) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
