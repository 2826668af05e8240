import { LIMITS } from '@ras/rules/limits';
import * as DocumentPicker from 'expo-document-picker';

export async function pickDocument({ type } = {}) {
  const { assets } = await DocumentPicker.getDocumentAsync({ type, base64: false });
  if (!assets?.length) return null;
  const [{ name, size, file }] = assets;
  // A copy, so that what is confirmed is what was previewed, even if the file is saved again meanwhile.
  const content = size <= LIMITS.importBytes ? await file.arrayBuffer() : file;
  return { name, size, file: new File([content], name, { type: file.type }) };
}
