import { createSerialQueue } from '../portable/serial';

// A phone runs one copy of the app, which its background task shares.
const queues = {};

export const exclusive = (name, task) => (queues[name] ??= createSerialQueue())(task);

export const onOtherTabWrite = () => () => {};
