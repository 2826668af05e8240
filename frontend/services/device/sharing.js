import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

/** Hands a file to the system's share sheet. `content` is text, a Uint8Array or an ArrayBuffer. */
export async function saveFile({ name, mimeType, content }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Shares a page as a PDF. */
export async function shareHtml({ name, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  await saveFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content: await new File(uri).bytes() });
}

export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the print window is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
