import { Directory, File, Paths } from 'expo-file-system';
import { handedOverFolder, pickedFolder } from './cache-folders';

const folder = () => new Directory(Paths.document, 'documents');
const fileOf = (key) => new File(folder(), key);

const deleteAll = (...items) => items.filter(({ exists }) => exists).forEach((item) => item.delete());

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

// A copy bears the document's name, not its key, so all the copies go.
export const removeDocument = async (key) => deleteAll(fileOf(key), handedOverFolder());

export const clearDocuments = async () => deleteAll(folder(), handedOverFolder(), pickedFolder());
