import { hash } from 'node:crypto';
import { Refusal } from './refusal.js';

/** Names the state of a thing that can be edited. It is derived from `parts`, so no change can forget to move it. */
export const versionOf = (...parts) => hash('sha256', JSON.stringify(parts), 'base64url').slice(0, 12);

/** Call it inside the write. A caller that names no version edits whatever is there. */
export function refuseIfMovedOn(startedFrom, version) {
  if (startedFrom === undefined || startedFrom === version) return;
  throw new Refusal(409, 'moved_on', 'This has changed since you opened it.', { version });
}
