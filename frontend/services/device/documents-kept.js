import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'documents');
const fileOf = (key) => new File(folder(), key);

export const readDocument = async (key) => (fileOf(key).exists ? fileOf(key).bytes() : undefined);

export async function keepDocument(key, content) {
  folder().create({ idempotent: true });
  const file = fileOf(key);
  file.create({ overwrite: true });
  file.write(content);
}

export const listDocuments = async () =>
  (folder().exists ? folder().list() : []).map((file) => ({
    key: file.name,
    bytes: file.size,
    keptAt: file.modificationTime,
  }));

export async function removeDocument(key) {
  if (fileOf(key).exists) fileOf(key).delete();
}

export async function clearDocuments() {
  for (const { key } of await listDocuments()) await removeDocument(key);
}
