import { up as core } from './0001-core.js';
import { up as news } from './0002-news.js';
import { up as meters } from './0003-meters.js';
import { up as requests } from './0004-requests.js';
import { up as money } from './0005-money.js';
import { up as chat } from './0006-chat.js';
import { up as people } from './0007-people.js';
import { up as meterKinds } from './0008-meter-kinds.js';
import { up as newsDepth } from './0009-news-depth.js';
import { up as dispatching } from './0010-dispatching.js';
import { up as balances } from './0011-balances.js';
import { up as importAnswers } from './0012-import-answers.js';
import { up as upkeep } from './0013-upkeep.js';

/** Oldest first. Databases and backups record these names. */
export const MIGRATIONS = [
  { name: '0001-core', up: core },
  { name: '0002-news', up: news },
  { name: '0003-meters', up: meters },
  { name: '0004-requests', up: requests },
  { name: '0005-money', up: money },
  { name: '0006-chat', up: chat },
  { name: '0007-people', up: people },
  { name: '0008-meter-kinds', up: meterKinds },
  { name: '0009-news-depth', up: newsDepth },
  { name: '0010-dispatching', up: dispatching },
  { name: '0011-balances', up: balances },
  { name: '0012-import-answers', up: importAnswers },
  { name: '0013-upkeep', up: upkeep },
];
