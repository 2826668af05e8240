import { MINUTE_MS } from '@ras/rules/durations';
import { copyText } from './clipboard';

export async function saveFile({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export const openFile = saveFile;

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text) {
  if (!navigator.share) {
    await copyText(text);
    return { copied: true };
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return { copied: false };
}

export async function printHtml(html) {
  document.getElementById('print')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'print', srcdoc: html, hidden: true });
  frame.sandbox = 'allow-same-origin allow-modals';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
