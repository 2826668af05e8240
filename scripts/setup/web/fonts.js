import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { filesIn } from '../files.js';
import { FRONTEND, ROOT } from '../paths.js';
import { addFile } from './files.js';

const ICONS = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
// Any other letter is drawn in the system's typeface.
const LETTERS = `${range(0x20, 0x7e)}${range(0x410, 0x44f)}Ёё\u00a0\u00ad\u2011\u202f«»„“”‘’–—…№₽²³°±×·•−≈→§`;

/** The icons whose names stand in quotes anywhere in the app's source, as `[name, code point]`. */
async function iconsInUse() {
  const glyphs = JSON.parse(await readFile(join(ICONS, 'glyphmaps/Ionicons.json'), 'utf8'));
  const sources = [...filesIn(FRONTEND), ...filesIn(join(ROOT, 'rules'))].filter(
    (file) => file.endsWith('.js') && !/\.test\.js$|[\\/](locales|testing)[\\/]/.test(file),
  );
  const texts = await Promise.all(sources.map((file) => readFile(file, 'utf8')));
  const quoted = new Set(texts.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.entries(glyphs).filter(([name]) => quoted.has(name));
}

async function fontTags(family, file, text, display) {
  const font = await subsetFont(await readFile(file), text, { targetFormat: 'woff2' });
  const address = await addFile(family, 'woff2', font);
  return (
    `<link rel="preload" as="font" type="font/woff2" crossorigin href="${address}">` +
    `<style>@font-face{font-family:${family};src:url(${address});font-display:${display}}</style>`
  );
}

/** Cuts the fonts down to what the app draws, and gives the tags that load them beside the script. */
export async function addFonts() {
  const icons = await iconsInUse();
  const typeface = (family) =>
    fontTags(family, join(FRONTEND, `assets/fonts/${family}.ttf`), LETTERS, 'swap');
  const glyphs = String.fromCodePoint(...icons.map(([, code]) => code));
  const rules = icons.map(([name, code]) => `[data-icon=${name}]:before{content:"\\${code.toString(16)}"}`);
  return [
    await typeface('GolosText-Regular'),
    await typeface('GolosText-SemiBold'),
    await fontTags('Ionicons', join(ICONS, 'Fonts/Ionicons.ttf'), glyphs, 'block'),
    `<style>${rules.join('')}</style>`,
  ];
}
