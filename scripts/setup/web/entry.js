import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FRONTEND, WEB_BUILD } from '../paths.js';
import { addFile, COMPILE_ON_ARRIVAL, SCRIPTS } from './files.js';

const ENTRY_TAGS =
  /<script src="\/app\/([^"]+\/(?:__expo-metro-runtime|index)-\w{32}\.js)" defer><\/script>/g;
// On a slow line the first part then arrives a round trip before the second.
const FIRST_SHARE = 0.42;

/** Gives the page with its main script in two parts, which a browser fetches and compiles side by side. */
export async function splitEntry(page) {
  const files = [...page.matchAll(ENTRY_TAGS)].map(([, path]) => join(WEB_BUILD, path));
  const code = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
  const cut = code.indexOf('\n__d(', code.length * FIRST_SHARE);
  const addPart = (part) => addFile(`${SCRIPTS}/entry`, 'js', `${COMPILE_ON_ARRIVAL}\n${part}`);
  const addresses = [
    await addPart(code.slice(0, cut)),
    await addFile(`${SCRIPTS}/head-start`, 'js', await readFile(join(FRONTEND, 'entry/head-start.js'))),
    await addPart(code.slice(cut)),
  ];
  await Promise.all(files.map((file) => rm(file)));
  const tags = addresses.map((address) => `<script src="${address}" defer></script>`);
  return page.replace(ENTRY_TAGS, '').replace('</body>', `${tags.join('')}</body>`);
}
