import { Directory, File, Paths } from 'expo-file-system';

// The cache folder is purged and the app's path changes with updates, so only names are stored.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (name) => new File(folder(), name);

/** Takes a file that `encodeJpeg` made. */
export async function keepPhoto(name, file) {
  folder().create({ idempotent: true });
  file.move(fileOf(name));
}

export const photoExists = async (name) => fileOf(name).exists;
export const photoUri = async (name) => fileOf(name).uri;
export const photoAsPart = async (name) => ({ uri: fileOf(name).uri, name, type: 'image/jpeg' });
export const listPhotos = async () => (folder().exists ? folder().list() : []).map((file) => file.name);

export async function removePhoto(name) {
  const file = fileOf(name);
  // Deleting a missing file throws, and two clean-ups can overlap.
  if (file.exists) file.delete();
}
