import { openBlobStore } from './blob-store.web';

const store = openBlobStore('documents');

export async function readDocument(key) {
  const kept = await store.get(key);
  return kept && new Uint8Array(await kept.blob.arrayBuffer());
}

// As a blob, so that listing reads no content.
export const keepDocument = (key, content) =>
  store.put(key, { key, blob: new Blob([content]), keptAt: Date.now() });

export const listDocuments = async () =>
  (await store.values()).map(({ key, blob, keptAt }) => ({ key, bytes: blob.size, keptAt }));

export const removeDocument = store.remove;
export const clearDocuments = store.clear;
