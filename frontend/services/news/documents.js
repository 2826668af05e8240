import { keepDocument, listDocuments, readDocument, removeDocument } from '../device/documents-kept';
import { openFile } from '../device/sharing';
import { http } from '../http';

const KEPT_BYTES = 50 * 1024 * 1024;

async function keepWithinBudget(key, content) {
  const newestFirst = (await listDocuments()).sort((a, b) => b.keptAt - a.keptAt);
  let used = content.length;
  for (const kept of newestFirst) {
    used += kept.bytes;
    if (used > KEPT_BYTES) await removeDocument(kept.key);
  }
  await keepDocument(key, content);
}

async function contentOf({ key, bytes }) {
  const kept = await readDocument(key);
  // A full disk may have cut the copy short.
  if (kept?.length === bytes) return kept;
  const { data } = await http.get(`/media/${encodeURIComponent(key)}`, { responseType: 'arraybuffer' });
  const content = new Uint8Array(data);
  // With no room to keep it, the document still opens.
  await keepWithinBudget(key, content).catch(() => {});
  return content;
}

/** Opens a post's document, and keeps it for when there is no connection. */
export const openDocument = async (file) =>
  openFile({ name: file.name, mimeType: 'application/pdf', content: await contentOf(file) });
