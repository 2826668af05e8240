const finished = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = request.oncomplete = () => resolve(request.result);
    request.onerror = request.onabort = () => reject(request.error);
  });

/** A key-value store in IndexedDB, for what is too large for localStorage. */
export function openBlobStore(name) {
  let database;

  function open() {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(name);
    return finished(request);
  }

  async function run(mode, operation) {
    const transaction = (await (database ??= open())).transaction(name, mode);
    const request = operation(transaction.objectStore(name));
    await finished(transaction);
    return request.result;
  }

  return {
    get: (key) => run('readonly', (store) => store.get(key)),
    keys: () => run('readonly', (store) => store.getAllKeys()),
    values: () => run('readonly', (store) => store.getAll()),
    put: (key, value) => run('readwrite', (store) => store.put(value, key)),
    remove: (key) => run('readwrite', (store) => store.delete(key)),
    clear: () => run('readwrite', (store) => store.clear()),
  };
}
