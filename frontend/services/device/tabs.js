import { createMutex } from '@ras/rules/support/mutex';

// A phone runs one copy of the app, which its background task shares.
const queues = {};

export const exclusive = (name, task) => (queues[name] ??= createMutex())(task);

export const onOtherTabWrite = () => () => {};
