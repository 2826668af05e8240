// What the accountant was last given for a month. An export counts once the app says that it has saved the file.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@ras/rules/durations';
import { to } from '../../../platform/events/audiences.js';
import { publish } from '../../../platform/events/log.js';
import { notFound } from '../../../platform/refusal.js';
import { instant } from '../../../platform/time.js';
import { NO_FIGURES, figuresOf } from '../sheet.js';

export const EXPORTED = 'meters.exported';

/** `figures` maps a meter's id to what `figuresOf` gave for it. Gives the id by which to confirm the export. */
export async function offerExport(tx, period, figures) {
  await tx
    .deleteFrom('readingExports')
    .where('isSaved', '=', 0)
    .where('exportedAt', '<', instant(Date.now() - HOUR_MS))
    .execute();
  const id = randomUUID();
  await tx
    .insertInto('readingExports')
    .values({ id, period, exportedAt: instant(), isSaved: 0, figures: JSON.stringify(figures) })
    .execute();
  return id;
}

export async function confirmExport(tx, id) {
  const saved = await tx
    .updateTable('readingExports')
    .set({ isSaved: 1 })
    .where('id', '=', id)
    .returning(['period', 'exportedAt'])
    .executeTakeFirst();
  if (!saved) throw notFound();
  await tx
    .deleteFrom('readingExports')
    .where('period', '=', saved.period)
    .where('id', '<>', id)
    .where((eb) => eb('isSaved', '=', 1).or('exportedAt', '<=', saved.exportedAt))
    .execute();
  await publish(tx, to.staff, EXPORTED, { period: saved.period });
}

export async function lastExport(db, period) {
  const row = await db
    .selectFrom('readingExports')
    .selectAll()
    .where('period', '=', period)
    .where('isSaved', '=', 1)
    .executeTakeFirst();
  return { exportedAt: row?.exportedAt ?? null, figures: row && JSON.parse(row.figures) };
}

/** A meter's figures in the last export, or null unless they differ from these. */
export function exportedOtherwise(meterId, now, { figures }) {
  if (!figures) return null;
  const before = figures[meterId] ?? NO_FIGURES;
  return now.every((figure, at) => figure === before[at]) ? null : before;
}

export const exportedAs = (line, exported) => exportedOtherwise(line.meter.id, figuresOf(line), exported);
