import { dateIn } from '../../platform/time.js';
import { apartmentsByKey } from '../building/api.js';
import { described } from './messages.js';
import { problemList } from './problems.js';
import { readFile } from './read-file.js';

/**
 * Reads a file and hands it to `importBatch` a batch at a time. Each batch is one write of whole bills or
 * apartments, so after a crash the same file finishes the job. A preview takes the same path, reading only.
 */
export async function runImport(context, { kind, importBatch, countNames }, path, { dryRun, replace }) {
  const apartments = [...(await apartmentsByKey(context.db)).values()];
  const today = dateIn((await context.settings()).timeZone);
  const file = await readFile(kind, path, { apartments, today });

  const problems = problemList(file.problems);
  const counts = Object.fromEntries(countNames.map((name) => [name, 0]));
  for await (const batch of file.batches) {
    const work = (db) => importBatch(db, batch, { dryRun, replace, today, problems });
    const added = await (dryRun ? work(context.db) : context.write(work));
    for (const name in added) counts[name] += added[name];
  }

  const { listed, count } = problems.summary();
  return { ...counts, ...file.facts, errors: listed.map(described), errorCount: count };
}
