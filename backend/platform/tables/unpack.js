import { inflateRawSync } from 'node:zlib';
import { MOST_UNPACKED_BYTES } from '@ras/rules/imports';
import { Unzip, UnzipPassThrough, zipSync } from 'fflate';
import { TableRefusal } from './refusal.js';

const RELATIONS = 'xl/_rels/workbook.xml.rels';
const UNCOMPUTED =
  /<c((?: (?:r|s|t(?!="str"))="[^"]*")*)><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

// Node's own zlib inflates several times faster than fflate, and stops at a limit.
class LeftDeflated extends UnzipPassThrough {
  static compression = 8;
}

function inflated(packed, room) {
  try {
    return inflateRawSync(packed, { maxOutputLength: Math.max(room, 1) });
  } catch (error) {
    if (error.code !== 'ERR_BUFFER_TOO_LARGE') throw error;
    throw new TableRefusal('unpacks_too_large', { limit: MOST_UNPACKED_BYTES / 2 ** 20 });
  }
}

/** The XML parts by name. Their sizes are counted as they unpack, since the archive may lie about them. */
function xmlParts(bytes) {
  const found = [];
  const archive = new Unzip((part) => {
    if (!/\.(?:xml|rels)$/i.test(part.name)) return;
    const chunks = [];
    found.push({ part, chunks });
    part.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    };
    part.start();
  });
  archive.register(LeftDeflated);
  archive.push(bytes, true);

  let room = MOST_UNPACKED_BYTES;
  return found.map(({ part, chunks }) => {
    const packed = Buffer.concat(chunks);
    const xml = part.compression === LeftDeflated.compression ? inflated(packed, room) : packed;
    room -= xml.length;
    return [part.name, xml];
  });
}

// A program that writes formulas without their results leaves cells that would pass for empty.
function withUncomputedMarked(part) {
  if (!part.includes('<f>') && !part.includes('<f ')) return part;
  const xml = part.toString('latin1');
  const marked = xml.replace(
    UNCOMPUTED,
    (_cell, attributes) => `<c${attributes.replace(/ t="[^"]*"/, '')} t="e"><v>#FORMULA</v></c>`,
  );
  return marked === xml ? part : Buffer.from(marked, 'latin1');
}

/** Refuses a workbook that unpacks past the limit, and mends two faults that would lose cells unnoticed. */
export function checkedWorkbook(bytes) {
  const parts = xmlParts(bytes);
  const relations = parts.find(([name]) => name.toLowerCase() === RELATIONS)?.[1].toString();
  if (!relations) throw new TableRefusal('not_a_table');

  // Some programs store xl/SharedStrings.xml, and refer to it as sharedStrings.xml.
  const targets = Array.from(relations.matchAll(/Target="(?:\/xl\/)?([^"]+)"/g), ([, path]) => `xl/${path}`);
  const properNames = new Map(targets.map((path) => [path.toLowerCase(), path]));
  const mended = parts.map(([name, part]) => [
    properNames.get(name.toLowerCase()) ?? name,
    withUncomputedMarked(part),
  ]);
  const isSound = mended.every(([name, part], at) => name === parts[at][0] && part === parts[at][1]);
  return isSound ? bytes : zipSync(Object.fromEntries(mended), { level: 1 });
}
