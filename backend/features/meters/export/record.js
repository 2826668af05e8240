// What the accountant was last given for a month.
import { to } from '../../../platform/events/audiences.js';
import { publish } from '../../../platform/events/log.js';
import { instant } from '../../../platform/time.js';
import { figuresOf } from '../sheet.js';

export const EXPORTED = 'meters.exported';

/** `figures` maps a meter's id to what `figuresOf` gave for it. */
export async function recordExport(tx, period, figures) {
  const record = { exportedAt: instant(), figures: JSON.stringify(figures) };
  await tx
    .insertInto('readingExports')
    .values({ period, ...record })
    .onConflict((conflict) => conflict.column('period').doUpdateSet(record))
    .execute();
  await publish(tx, to.staff, EXPORTED, { period });
}

export async function lastExport(db, period) {
  const row = await db
    .selectFrom('readingExports')
    .selectAll()
    .where('period', '=', period)
    .executeTakeFirst();
  return { exportedAt: row?.exportedAt ?? null, figures: row && JSON.parse(row.figures) };
}

/** The line's figures in the last export, or null unless they have changed since. */
export function exportedAs(line, { figures }) {
  if (!figures) return null;
  const before = figures[line.meter.id] ?? [null, null];
  return figuresOf(line).every((figure, at) => figure === before[at]) ? null : before;
}
