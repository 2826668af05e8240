import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { columnsOfQuery } from '@ras/rules/imports';
import { groupBy } from '@ras/rules/lists';
import { once } from '../../platform/once.js';
import { inThread } from '../../platform/threads.js';
import { dateIn } from '../../platform/time.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { closedAccounts, startLoad } from '../bills/api.js';
import { apartmentsByKey } from '../building/api.js';
import { usualReadingPeriod } from '../meters/api.js';
import { described } from './messages.js';
import { problemList } from './problems.js';
import { remember, rememberedAnswers } from './remembered.js';

const READER = new URL('./read.js', import.meta.url);
const ANSWERS = ['sheet', 'unit', 'month', 'house', 'future', 'benefit'];
const NOT_YET = new Error('No import has this clientId yet.');

async function readFile({ db }, { name, batchSize }, { uploadPath, query }, today) {
  const stored = [...(await apartmentsByKey(db)).values()];
  await nextTurn();
  const closed = groupBy(await closedAccounts(db), 'apartmentId');
  const apartments = stored.map(({ id, number, accountNo }) => ({
    id,
    number,
    accountNo,
    formerAccounts: closed.get(id),
  }));
  const given = Object.fromEntries(
    ANSWERS.filter((answer) => answer in query).map((answer) => [answer, query[answer]]),
  );
  return inThread(READER, 'readUpload', {
    name,
    batchSize,
    path: uploadPath,
    building: { apartments, today, period: name === 'readings' ? await usualReadingPeriod(db) : null },
    answers: { ...given, columns: columnsOfQuery(query.columns) },
    remembered: await rememberedAnswers(db, name),
  });
}

const grouped = (list) => list.groups().map((group) => ({ ...group, items: group.items.map(described) }));

/** Each batch is one write of whole bills or apartments, so after a crash the same file finishes the job. */
async function applyFile(context, kind, file, options) {
  // The version is a hash of all that the manager is shown, or would be if the lists were endless.
  const seen = createHash('sha256');
  const watched = (list) => ({
    ...list,
    add(line, problem) {
      list.add(line, problem);
      seen.update(JSON.stringify(problem));
    },
  });
  const problems = watched(problemList(structuredClone(file.problems)));
  const [changes, notes] = [problemList(), problemList()].map(watched);
  const load = startLoad({
    id: file.loadId,
    fileName: options.fileName,
    userId: options.viewer.id,
    dryRun: options.dryRun,
  });
  const counts = Object.fromEntries(kind.counts.map((name) => [name, 0]));
  const count = (name, by = 1) => (counts[name] += by);

  for (const batch of file.batches) {
    // SQLite answers without yielding, so other requests get their turn here.
    await nextTurn();
    const work = (db) =>
      kind.importBatch(db, JSON.parse(batch), { ...options, load, count, problems, changes, notes });
    await (options.dryRun ? work(context.db) : context.write(work));
    seen.update(batch).update(JSON.stringify(counts));
  }

  const unread = file.layout.columns.filter(({ heading, readAs }) => heading && readAs === 'skip');
  return {
    ...counts,
    ...file.facts,
    layout: file.layout,
    ignoredHeadings: unread.map(({ heading }) => heading),
    warnings: file.warnings.map(described),
    errors: problems.listed().map(described),
    errorCount: problems.state.count,
    errorGroups: grouped(problems),
    changeGroups: grouped(changes),
    noteGroups: grouped(notes),
    version: seen.digest('base64url').slice(0, 12),
  };
}

// An import is many writes, so its receipt is looked for before them and kept after them.
const earlierAnswer = (context, attempt) =>
  once(context.db, attempt, () => Promise.reject(NOT_YET)).catch((error) => {
    if (error !== NOT_YET) throw error;
  });

/** Reads a file in a thread of its own, then stores it or, in a dry run, only says what that would do. */
export async function runImport(context, kind, request) {
  const { viewer, query } = request;
  const attempt = { viewer, clientId: query.clientId, purpose: `${kind.name} import` };
  const earlier = query.clientId && !query.dryRun && (await earlierAnswer(context, attempt));
  if (earlier) return earlier;

  const today = dateIn((await context.settings()).timeZone);
  const file = await readFile(context, kind, request, today);
  const apply = (dryRun) => applyFile(context, kind, file, { ...query, viewer, today, dryRun });
  if (query.dryRun) return apply(true);
  if (query.version) refuseIfMovedOn(query.version, (await apply(true)).version);

  const report = await apply(false);
  return context.write(async (tx) => {
    if (file.toRemember) await remember(tx, kind.name, file.toRemember);
    return once(tx, attempt, () => report);
  });
}
