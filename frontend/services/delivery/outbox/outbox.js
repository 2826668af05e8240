import { isTemporary } from '../request-error.js';
import { currentStep, firstStep, isSuperseded, itemsToStart, nextStep, stepToResume } from './order.js';
import { createRecords } from './records.js';
import { createWaits } from './waits.js';

const SERVER = Symbol('the wait that holds every item');

const reasonOf = ({ status = null, code = 'unexpected', details = {} }) => ({ status, code, details });

const isServersFault = (error) => error.status >= 500 || error.status === 429 || Boolean(error.serverIsDown);

/** One user's outbox. `transport` must be bound to that user's token. See docs/app-data.md. */
export function createOutbox({ userId, kinds, storage, lock, transport, files, clock, newId, onChange }) {
  const records = createRecords({ userId, storage, lock, kinds });
  const waits = createWaits(clock, advance);
  const running = new Map();
  let reachable = false;
  let stopped = false;
  let serverFailed = false;

  function stateOf(item) {
    if (item.error) return 'refused';
    return reachable && running.has(item.id) ? 'sending' : 'queued';
  }

  const list = () => records.all().map((item) => ({ ...item, state: stateOf(item), serverFailed }));

  function advance() {
    if (stopped) return;
    const isRunning = (item) => running.has(item.id);
    const isWaiting = (item) => waits.has(SERVER) || waits.has(item.id);
    for (const item of itemsToStart({ items: records.all(), kinds, isRunning, isWaiting })) {
      const finish = () => {
        running.delete(item.id);
        advance();
      };
      running.set(item.id, attempt(item).finally(finish));
    }
    onChange?.(list());
  }

  function waitAfter(key, error) {
    serverFailed = isServersFault(error);
    if (!stopped) waits.start(key, error);
  }

  // An item is marked as attempted only once the server answers, so edits made offline still collapse.
  async function reachServer(verify) {
    try {
      await transport.reach({ verify });
      if (!reachable && !stopped) {
        reachable = true;
        onChange?.(list());
      }
      waits.forget(SERVER);
    } catch (error) {
      reachable = false;
      waitAfter(SERVER, error);
    }
    return reachable;
  }

  async function attempt({ id, kind, attempted }) {
    if (!(await reachServer(!attempted && Boolean(kinds[kind].supersedes)))) return;
    try {
      const item = await records.edit((editor) => claim(editor, id));
      if (item && !stopped) await runStep(item);
      waits.forget(id);
      serverFailed = false;
    } catch (error) {
      if (error.offline) reachable = false;
      if (error.status === 401) stop();
      waitAfter(id, error);
    }
  }

  function claim({ find, put }, id) {
    const item = find(id);
    if (!item || item.error || stopped) return null;
    return item.attempted ? item : put({ ...item, attempted: true });
  }

  async function runStep(item) {
    const kind = kinds[item.kind];
    let settle;
    try {
      const result = await currentStep(kind, item).run(item, { transport, files });
      settle = (editor, kept) =>
        completeStep(editor, kind, { ...kept, progress: { ...kept.progress, ...result } });
    } catch (error) {
      if (isTemporary(error)) throw error;
      settle = (editor, kept) => refuse(editor, kind, { ...kept, error: reasonOf(error) });
    }
    await records.edit((editor) => {
      // Meanwhile the user may have discarded it or its photo, or another tab may have finished the step.
      const kept = editor.find(item.id);
      if (!stopped && kept?.step === item.step) return settle(editor, kept);
    });
  }

  function completeStep({ put, remove }, kind, item) {
    kind.afterStep?.(item);
    const step = nextStep(kind, item);
    return step ? put({ ...item, step: step.name }) : remove(item.id);
  }

  function refuse({ put, remove }, kind, item) {
    const isReplaced = records.all().some((later) => isSuperseded(kind, item, later));
    return isReplaced ? remove(item.id) : put(item);
  }

  async function editAndSend(change) {
    const result = await records.edit(change);
    waits.cut(SERVER);
    advance();
    return result;
  }

  /** Resolves once the item is in storage. */
  function add({ kind: name, lane, payload, photo = null }) {
    const kind = kinds[name];
    const id = newId();
    const fields = { id, kind: name, lane: lane ?? id, payload, photo, createdAt: clock.now(), progress: {} };
    return editAndSend(async ({ put, remove, nextOrder }) => {
      const step = firstStep(kind, fields).name;
      const item = await put({ ...fields, step, order: nextOrder(), attempted: false, error: null });
      for (const earlier of records.all().filter((other) => isSuperseded(kind, other, item))) {
        // If this fails, both are sent, in order.
        await remove(earlier.id).catch(() => {});
      }
      return item;
    });
  }

  /** A refused item goes to the end of its lane; a queued one is tried at once. */
  function retry(id) {
    waits.cut(id);
    return editAndSend(async ({ find, put, nextOrder }) => {
      const item = find(id);
      if (item?.error) await put({ ...item, error: null, order: nextOrder() });
    });
  }

  /** The item goes on as if it never had a photo. */
  function dropPhoto(id) {
    return editAndSend(({ find, put, remove }) => {
      if (!find(id)) return undefined;
      const item = { ...find(id), photo: null };
      const step = stepToResume(kinds[item.kind], item)?.name;
      return step ? put({ ...item, step, error: step === item.step ? item.error : null }) : remove(id);
    });
  }

  /** Tries everything now, and resolves when each item is sent, refused or waiting again. */
  async function drain() {
    waits.cutAll();
    await editAndSend();
    while (running.size > 0) await Promise.all(running.values());
  }

  function stop() {
    stopped = true;
    waits.cutAll();
  }

  return {
    list,
    add,
    retry,
    dropPhoto,
    discard: (id) => editAndSend(({ remove }) => remove(id)),
    reload: () => records.edit().then(advance),
    drain,
    stop,
  };
}
