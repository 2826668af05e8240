import { apartmentKey } from '@ras/rules/apartment';
import { groupBy } from '@ras/rules/lists';
import { pageOf, readCursor } from '../../platform/paging.js';
import { activeLinks } from '../building/api.js';
import { exportedAs } from './export/record.js';
import { entriesShown, formatOrNull, phonesOf, presentDetails, presenterFor } from './present.js';
import { FILTERS } from './progress.js';
import { lastReminder } from './reminders.js';
import { sheetOf } from './sheet.js';

async function presentApartments(db, viewer, apartments, { period, show, exported }) {
  if (apartments.length === 0) return [];
  const sheet = (await sheetOf(db, apartments, period)).map(({ apartment, lines }) => ({
    apartment,
    lines: lines.filter((line) => FILTERS[show](line, exported)),
  }));
  const shown = sheet.flatMap(({ lines }) => lines.flatMap((line) => entriesShown(line, period)));
  const phones = await phonesOf(db, shown);
  const ids = apartments.map(({ id }) => id);
  const links = await activeLinks(db)
    .select(['apartmentId', 'phone'])
    .where('apartmentId', 'in', ids)
    .orderBy('phone')
    .execute();
  const residents = groupBy(links, 'apartmentId');

  return sheet.map(({ apartment: { id, number, entrance }, lines }) => {
    const present = presenterFor(viewer, id, phones);
    const meters = lines.map((line) => {
      const month = present.month(line, period);
      const before = exportedAs(line, exported)?.map(formatOrNull);
      return {
        ...presentDetails(line.meter),
        ...month,
        serial: line.serial,
        shownType: line.shownType,
        suspicious: line.suspicious,
        late: FILTERS.late(line) ? month.waiting : null,
        exported: before ? { value: before[0], use: before[1] } : null,
      };
    });
    return { id, number, entrance, phones: (residents.get(id) ?? []).map(({ phone }) => phone), meters };
  });
}

/** A period's progress, and a page of the apartments that have meters to `show`. */
export async function readingsBoard({ db, progress }, viewer, calendar, query) {
  const { period = await progress.usualPeriod(calendar), show, q = '', limit, cursor } = query;
  const [after = ''] = readCursor(cursor, ['string']) ?? [];
  const { homes, counts, exported } = await progress.of(period, calendar);
  const prefix = apartmentKey(q);
  const found = [];
  for (const { apartment, counts: own } of homes) {
    if (own[show] > 0 && apartment.sortKey > after && apartment.numberKey.startsWith(prefix))
      found.push(apartment);
    if (found.length > limit) break;
  }
  const page = pageOf(found, limit, ({ sortKey }) => [sortKey]);
  return {
    window: { ...calendar.windowOf(period), open: calendar.isOpenFor(period) },
    latestPeriod: calendar.latest,
    comingPeriod: calendar.coming,
    counts,
    remindedAt: await lastReminder(db, period),
    exportedAt: exported.exportedAt,
    items: await presentApartments(db, viewer, page.items, { period, show, exported }),
    next: page.next,
  };
}
