import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'documents');
const fileOf = (key) => new File(folder(), key);

/** Where a file is copied for another app to open. */
export const handedOverFolder = () => new Directory(Paths.cache, 'handed-over');
// expo-document-picker leaves its copy of each chosen file here.
const pickedFolder = () => new Directory(Paths.cache, 'DocumentPicker');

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
