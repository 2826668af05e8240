import { SECOND_MS } from '@ras/rules/durations';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { handedOverFolder } from './cache-folders';

// Without it expo-print lays a page out as US Letter.
const A4_POINTS = { width: 595, height: 842 };
const GRANT_READING = 1;

/** On iOS a share never settles if the user picks a target and then cancels. A failure to open comes at once. */
const handOver = (opening) =>
  Promise.race([opening, new Promise((resolve) => setTimeout(resolve, SECOND_MS))]);

function cachedFile({ name, content }) {
  handedOverFolder().create({ idempotent: true });
  // The name becomes part of a URI.
  const file = new File(handedOverFolder(), name.replace(/[/\\:*?"<>|#%[\]]/g, '_'));
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  return file;
}

const share = (file, mimeType) => shareAsync(file.uri, { mimeType, dialogTitle: file.name });

/** Hands a file to the system's share sheet. `content` is text, a Uint8Array or an ArrayBuffer. */
export async function saveFile({ mimeType, ...source }) {
  await handOver(share(cachedFile(source), mimeType));
}

/** Shows a file in the app that reads its type. Android's share sheet lists neither calendars nor most viewers. */
export async function openFile({ mimeType, ...source }) {
  if (Platform.OS !== 'android') return saveFile({ mimeType, ...source });
  const file = cachedFile(source);
  const intent = { data: file.contentUri, type: mimeType, flags: GRANT_READING };
  await handOver(startActivityAsync('android.intent.action.VIEW', intent).catch(() => share(file, mimeType)));
}

/** Gives `{ copied }`, which only a browser with no share sheet makes true. */
export async function shareText(text) {
  await handOver(Share.share({ message: text }));
  return { copied: false };
}

export async function printHtml(html) {
  try {
    await printAsync({ html, ...A4_POINTS });
  } catch (error) {
    // iOS rejects when the print window is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
