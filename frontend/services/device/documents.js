import * as DocumentPicker from 'expo-document-picker';

/**
 * Gives `{ name, size, file }`, where `file` is ready for `postFile`, or null if the user gave up.
 * Phones give tables many different types, so leave `type` out for those.
 */
export async function pickDocument({ type } = {}) {
  const { assets } = await DocumentPicker.getDocumentAsync({ type, copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ uri, name, size, mimeType }] = assets;
  // On Android a part with no type fails as a network error.
  return { name, size, file: { uri, name, type: mimeType || 'application/octet-stream' } };
}
