import { readFile } from 'node:fs/promises';
import building from './stops/building.js';
import chat from './stops/chat.js';
import home from './stops/home.js';
import imports from './stops/imports.js';
import meters from './stops/meters.js';
import money from './stops/money.js';
import news from './stops/news.js';
import requests from './stops/requests.js';

const LOCALES = new URL('../../frontend/locales/', import.meta.url);
const BY_FEATURE = { home, building, news, meters, money, requests, chat, imports };
// TOUR=news visits one feature's screens only.
const FEATURES = process.env.TOUR ? [BY_FEATURE[process.env.TOUR]] : Object.values(BY_FEATURE);
const VISITORS = ['visitor', 'newcomer', 'ownerOfTwo', 'resident', 'manager'];

/*
 * Every screen and sheet, by who visits it. `route` is the file under frontend/app, and the address
 * follows from it; `id` and `query` are given the sample's records. `press` is the button that opens a
 * sheet, by the key of its label.
 */
export const STOPS = Object.fromEntries(
  VISITORS.map((who) => [who, FEATURES.flatMap((stops) => stops[who] ?? [])]),
);

export function addressOf({ route, id, query }, records) {
  const path = `/${route}`
    .replace(/\/\([\w-]+\)|\/index$/g, '')
    .replace('[id]', () => id(records))
    .replace('+', '');
  return (path || '/') + (query ? `?${query(records)}` : '');
}

// The app's files are ES modules in a package that doesn't say so, and Node would not load them by path.
export async function labelOf(key, language) {
  const [namespace, path] = key.split(':');
  const source = await readFile(new URL(`${language}/${namespace}.js`, LOCALES), 'base64');
  const { default: strings } = await import(`data:text/javascript;base64,${source}`);
  return path.split('.').reduce((group, name) => group[name], strings);
}
