import { createTurns } from '@ras/rules/turns';

// A phone runs one copy of the app, which its background task shares.
const queues = {};

export const exclusive = (name, task) => (queues[name] ??= createTurns())(task);

export const onOtherTabWrite = () => () => {};
