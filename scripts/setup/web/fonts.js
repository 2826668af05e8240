import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { filesIn } from '../files.js';
import { FRONTEND, ROOT } from '../paths.js';
import { addFile } from './files.js';

const ICONS = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
// Any other letter is drawn in the system's typeface.
const LETTERS = `${range(0x20, 0x7e)}${range(0x410, 0x44f)}Ёё\u00a0\u00ad\u2011\u202f«»„“”‘’–—…№₽²³°±×·•−≈→§`;

const isSource = (file) => file.endsWith('.js') && !/\.test\.js$|[\\/](locales|testing)[\\/]/.test(file);
const isForSignIn = (file) => /sign-in|[\\/]ui[\\/]/.test(relative(FRONTEND, file));

/** The icons whose names stand in quotes in these files, as `[name, code point]`. */
async function iconsIn(files) {
  const glyphs = JSON.parse(await readFile(join(ICONS, 'glyphmaps/Ionicons.json'), 'utf8'));
  const texts = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  const quoted = new Set(texts.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.entries(glyphs).filter(([name]) => quoted.has(name));
}

async function addFace(family, file, text, descriptors) {
  // On a fresh clone this file is loaded before the libraries are installed.
  const { default: subsetFont } = await import('subset-font');
  const font = await subsetFont(await readFile(file), text, { targetFormat: 'woff2' });
  const address = await addFile(family, 'woff2', font);
  return { address, rule: `@font-face{font-family:${family};src:url(${address});${descriptors}}` };
}

const addTypeface = (family) =>
  addFace(family, join(FRONTEND, `assets/fonts/${family}.ttf`), LETTERS, 'font-display:swap');

function addIconFace(icons) {
  const codes = icons.map(([, code]) => code);
  const descriptors = `font-display:block;unicode-range:${codes.map((code) => `U+${code.toString(16)}`)}`;
  return addFace('Ionicons', join(ICONS, 'Fonts/Ionicons.ttf'), String.fromCodePoint(...codes), descriptors);
}

/** Cuts the fonts down to what the app draws, and gives their style tag and addresses. Sign-in needs only the `first`. */
export async function addFonts() {
  const sources = [...filesIn(FRONTEND), ...filesIn(join(ROOT, 'rules'))].filter(isSource);
  const icons = await iconsIn(sources);
  const firstIcons = await iconsIn(sources.filter(isForSignIn));
  const first = [
    await addTypeface('GolosText-Regular'),
    await addTypeface('GolosText-SemiBold'),
    await addIconFace(firstIcons),
  ];
  const later = await addIconFace(icons.filter(([name]) => !firstIcons.some(([other]) => other === name)));
  const rules = [
    ...[...first, later].map(({ rule }) => rule),
    ...icons.map(([name, code]) => `[data-icon=${name}]:before{content:"\\${code.toString(16)}"}`),
  ];
  return {
    tag: `<style>${rules.join('')}</style>`,
    first: first.map(({ address }) => address),
    later: later.address,
  };
}
