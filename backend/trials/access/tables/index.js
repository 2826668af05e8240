import * as building from './building.js';
import * as chat from './chat.js';
import * as imports from './imports.js';
import * as meters from './meters.js';
import * as money from './money.js';
import * as news from './news.js';
import * as requests from './requests.js';
import * as server from './server.js';
import * as status from './status.js';

const TABLES = [server, status, building, imports, news, meters, money, requests, chat];

export const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

/**
 * Each row is `[who may, call]`, written from the specification and not from the route's declaration.
 * `call(person, name)` arranges a valid call, and gives its path parameters, `query` and `body`.
 */
export const routeTable = (scene) => Object.assign({}, ...TABLES.map((table) => table.routes(scene)));

/** Each row is `[event type, who must get it, what causes it]`. Nobody else may get it. */
export const eventTable = (scene) => TABLES.flatMap((table) => table.events?.(scene) ?? []);
