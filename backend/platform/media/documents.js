import { open, readFile, stat } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import { DOCUMENT_LIMITS } from '@ras/rules/news-input';
import { Refusal } from '../refusal.js';

const SIGNATURE = /^%PDF-\d\.\d/;
const END_MARK = '%%EOF';
// Viewers look this far back for the mark, past any padding.
const END_WITHIN = 1024;
const SPACE = 0x20;
const PERCENT_ENCODED = /^([\w.!~*'()-]|%[\dA-F]{2})+$/;

export async function startsAsPdf(path) {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(8)).finally(() => file.close());
  return SIGNATURE.test(buffer.toString('latin1'));
}

function isWhole(content) {
  let end = content.length;
  while (end > 0 && content[end - 1] <= SPACE) end -= 1;
  return content.subarray(Math.max(0, end - END_WITHIN), end).includes(END_MARK);
}

const notAPdf = () => new Refusal(415, 'not_a_pdf', 'A document must be a whole PDF file.');

/** The bytes of a PDF, judged by its content and never by its name. */
export async function readDocument(path) {
  if (!(await startsAsPdf(path))) throw notAPdf();
  if ((await stat(path)).size > DOCUMENT_LIMITS.bytes) {
    const limit = DOCUMENT_LIMITS.bytes / 1024 / 1024;
    throw new Refusal(413, 'file_too_large', `A document may be at most ${limit} MB.`, { limit });
  }
  const content = await readFile(path);
  if (!isWhole(content)) throw notAPdf();
  return content;
}

/** A name that is safe to save under on any device. React Native sends it percent-encoded. */
export function documentName(given = '') {
  const stem = (PERCENT_ENCODED.test(given) ? unescape(given) : given)
    .toWellFormed()
    .normalize('NFC')
    .replace(/\.pdf$/i, '')
    .replace(/[\p{Cc}\p{Cf}\s/\\:*?"<>|]+/gu, ' ')
    .replace(/^[ .]+/, '');
  // A file system takes 255 bytes, and a Russian letter is two.
  return `${[...stem].slice(0, DOCUMENT_LIMITS.name).join('').trim() || 'document'}.pdf`;
}

/** The `content-disposition` of a download, by RFC 6266. */
export function asDownload(name) {
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="document.pdf"; filename*=UTF-8''${encoded}`;
}
