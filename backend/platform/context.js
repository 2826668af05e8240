import { createViewers } from './access/viewers.js';
import { backUpBeforeUpgrade } from './backup/automatic.js';
import { howToRestore, refuseIfDataLost } from './backup/lost-data.js';
import { createClockGuard } from './clock-guard.js';
import { isDamage } from './database/faults.js';
import { openDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { createWriteQueue } from './database/write-queue.js';
import { createDelivery } from './events/delivery.js';
import { followFeed } from './events/feed.js';
import { openPhotoStore } from './media/store.js';
import { once } from './once.js';
import { OperatorError } from './operator-error.js';
import { cachedSettings } from './settings.js';

/** Opens and migrates the data, and gives what every feature and command works with. */
export async function openContext(config, log) {
  const database = await openDatabase(config, log);
  let feed;
  try {
    await migrate(database, {
      check: (tx, isNew) => refuseIfDataLost(config, tx, isNew),
      beforeUpgrade: () => backUpBeforeUpgrade({ config, database, log }),
    });
    feed = await followFeed(database, log);
  } catch (error) {
    await database.close();
    if (!isDamage(error)) throw error;
    throw new OperatorError(`The database is damaged: ${error.message}. ${await howToRestore(config)}`);
  }
  const db = database.reader;
  const queue = createWriteQueue(database, feed.settleQuietly);
  const context = {
    config,
    log,
    database,
    db,
    write: queue.write,
    /** A write that the request's `clientId`, if it has one, makes safe to repeat. */
    writeOnce: ({ viewer, body }, purpose, work) =>
      queue.write((tx) => once(tx, { viewer, clientId: body.clientId, purpose }, () => work(tx))),
    feed,
    settings: cachedSettings(db, feed),
    presenters: new Map(),
    photoRules: new Map(),
    hooks: [],

    /** Lets a feature take part in another's step without being imported by it. Gives each one's result. */
    async runHooks(name, ...args) {
      const results = [];
      for (const hooks of context.hooks) if (hooks[name]) results.push(await hooks[name](...args));
      return results;
    },

    async close() {
      await queue.finish();
      await feed.stop();
      await database.close();
    },
  };
  context.clock = createClockGuard(context);
  context.viewers = createViewers(context);
  context.delivery = createDelivery(context);
  context.photos = await openPhotoStore(context);
  return context;
}
