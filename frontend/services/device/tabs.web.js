import { createTurns } from '@ras/rules/turns';

// A page served over plain HTTP has no locks, and there only this tab's tasks take turns.
const inTurn = createTurns();

export const exclusive = (name, task) => navigator.locks?.request(name, task) ?? inTurn(task);

export function onOtherTabWrite(prefix, listener) {
  const onStorage = ({ key }) => key?.startsWith(prefix) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
