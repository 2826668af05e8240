import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { WEB_BUILD } from '../paths.js';
import { addFile, addressOf, COMPILE_ON_ARRIVAL, SCRIPTS } from './files.js';

const isNamed =
  (...names) =>
  (file) =>
    names.includes(file.replace(/-\w{32}\.js$/, ''));
const isShared = isNamed('__common');

/** Expo's tag for the one file into which it puts all that two lazy files share. */
export const SHARED_SCRIPT_TAG = /<script src="[^"]+\/__common-\w+\.js" defer><\/script>/;

const preloadTag = (address) =>
  `<link rel="preload" href="${address}" as=${address.endsWith('.woff2') ? '"font" crossorigin' : '"script"'}>`;

/** A Metro bundle is a list of calls that each define one module. */
async function modulesIn(file) {
  const modules = [];
  const __d = (factory, id, needs = []) =>
    modules.push({
      file,
      id,
      needs: Object.values(needs),
      code: `__d(${factory},${id},${JSON.stringify(needs)});`,
    });
  runInNewContext(await readFile(join(WEB_BUILD, SCRIPTS, file), 'utf8'), { __d });
  return modules;
}

function reachedFrom(isStart, modules) {
  const byId = new Map(modules.map((module) => [module.id, module]));
  const reached = new Set(modules.filter(({ file }) => isStart(file)));
  for (const { needs } of reached) for (const id of needs) if (byId.has(id)) reached.add(byId.get(id));
  return reached;
}

/**
 * Parts the shared file by who needs it first, so that Phone entry does without Home's code, and Home without the
 * forms'. Gives the tags that name each part, and the files to fetch beside it.
 */
export async function splitSharedCode(page, fonts) {
  const lazyFiles = (await readdir(join(WEB_BUILD, SCRIPTS))).filter(
    (file) => isShared(file) || !page.includes(file),
  );
  const modules = (await Promise.all(lazyFiles.map(modulesIn))).flat();
  const forSignIn = reachedFrom(isNamed('phone', 'code'), modules);
  const forHome = reachedFrom(isNamed('home-screen', 'session-sync'), modules);
  const shared = modules.filter(({ file }) => isShared(file));
  const loadedAlone = reachedFrom(isNamed('ru', 'en', 'ru-staff', 'en-staff', 'http-library'), modules);
  if (shared.some((module) => loadedAlone.has(module))) {
    throw new Error(
      'Strings and axios may load before any shared code, so they may import nothing that a screen does.',
    );
  }
  const addPart = (name, isIn, heading = '') =>
    addFile(
      `${SCRIPTS}/shared-${name}`,
      'js',
      [heading, ...shared.filter(isIn).map(({ code }) => code)].join('\n'),
    );
  const addressesOf = (...names) =>
    lazyFiles.filter(isNamed(...names)).map((file) => addressOf(`${SCRIPTS}/${file}`));
  const parts = {
    'sign-in': [
      await addPart('sign-in', (module) => forSignIn.has(module), COMPILE_ON_ARRIVAL),
      ...addressesOf('phone'),
      ...fonts.first,
    ],
    home: [
      await addPart('home', (module) => forHome.has(module)),
      ...addressesOf('home-screen', 'session-sync'),
      ...fonts.first,
      fonts.later,
    ],
    rest: [await addPart('rest', (module) => !forHome.has(module))],
  };
  await rm(join(WEB_BUILD, SCRIPTS, lazyFiles.find(isShared)));
  return Object.entries(parts).map(
    ([name, addresses]) =>
      `<template id="shared-code:${name}" data-src="${addresses[0]}">${addresses.map(preloadTag).join('')}</template>`,
  );
}
