// Raise this only together with code that upgrades older records: one that can't be read is never sent.
const VERSION = 1;

export const OUTBOX_ROOT = 'outbox:';
export const outboxPrefix = (userId) => `${OUTBOX_ROOT}${userId}:`;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** One storage key an item, so that browser tabs never overwrite each other's items. */
export function createRecords({ userId, storage, lock, kinds }) {
  const prefix = outboxPrefix(userId);
  let items = [];

  // Records of a later release stay in storage, untouched, for that release.
  const isReadable = (item) =>
    item?.version === VERSION && kinds[item.kind]?.steps.some((step) => step.name === item.step);
  const without = (id) => items.filter((item) => item.id !== id);
  const inOrder = (list) => list.sort((a, b) => a.order - b.order);

  const editor = {
    find: (id) => items.find((item) => item.id === id),
    nextOrder: () => (items.at(-1)?.order ?? 0) + 1,
    async put(fields) {
      const item = { ...fields, version: VERSION };
      await storage.setItem(prefix + item.id, JSON.stringify(item));
      items = inOrder([...without(item.id), item]);
      return item;
    },
    async remove(id) {
      await storage.removeItem(prefix + id);
      items = without(id);
    },
  };

  return {
    all: () => items,
    /** Runs `change` on what storage holds now, with other tabs shut out. */
    edit: (change = () => {}) =>
      lock(async () => {
        const entries = await storage.entriesUnder(prefix);
        items = inOrder(entries.map(([, text]) => parse(text)).filter(isReadable));
        return change(editor);
      }),
  };
}
