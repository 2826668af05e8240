import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_BUILD } from '../paths.js';
import { addFile, COMPILE_ON_ARRIVAL, SCRIPTS } from './files.js';

const ENTRY_TAG = /<script src="\/app\/([^"]+\/index-\w{32}\.js)" defer><\/script>/;

/** Gives the page with its main script in two halves, which a browser compiles side by side. */
export async function halveEntry(page) {
  const [tag, path] = page.match(ENTRY_TAG);
  const code = await readFile(join(WEB_BUILD, path), 'utf8');
  const middle = code.indexOf('\n__d(', code.length / 2);
  const addresses = await Promise.all(
    [code.slice(0, middle), code.slice(middle)].map((half) =>
      addFile(`${SCRIPTS}/entry`, 'js', `${COMPILE_ON_ARRIVAL}\n${half}`),
    ),
  );
  await rm(join(WEB_BUILD, path));
  return page.replace(tag, addresses.map((address) => `<script src="${address}" defer></script>`).join(''));
}
