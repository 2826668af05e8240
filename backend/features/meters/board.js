import { apartmentKey } from '@ras/rules/apartment';
import { groupBy } from '@ras/rules/lists';
import { shownType } from '@ras/rules/meter';
import { pageOf, readCursor } from '../../platform/paging.js';
import { activeLinks } from '../building/api.js';
import { phonesOf, presentDetails, presenterFor, valuesShown } from './present.js';
import { isMissing, periodSheet } from './sheet.js';

export const FILTERS = {
  all: () => true,
  missing: isMissing,
  suspicious: ({ suspicious }) => suspicious,
  late: ({ late }) => late !== null,
};

function countsOf(sheet) {
  const lines = sheet.flatMap((one) => one.lines);
  return {
    ...Object.fromEntries(Object.entries(FILTERS).map(([name, keeps]) => [name, lines.filter(keeps).length])),
    apartments: sheet.length,
    apartmentsMissing: sheet.filter((one) => one.lines.some(isMissing)).length,
  };
}

async function presentApartments(db, viewer, page, keeps) {
  if (page.length === 0) return [];
  const lines = page.flatMap((one) => one.lines.filter(keeps));
  const phones = await phonesOf(
    db,
    lines.flatMap(({ month, late }) => [...valuesShown(month), late]),
  );
  const links = await activeLinks(db)
    .select(['apartmentId', 'phone'])
    .where(
      'apartmentId',
      'in',
      page.map(({ apartment }) => apartment.id),
    )
    .orderBy('phone')
    .execute();
  const residents = groupBy(links, 'apartmentId');

  return page.map(({ apartment: { id, number, entrance }, lines: all }) => {
    const present = presenterFor(viewer, id, phones);
    const neighbours = all.map(({ meter }) => meter);
    const meters = all.filter(keeps).map(({ meter, month, serial, suspicious, late }) => ({
      ...presentDetails({ ...meter, serial }),
      shownType: shownType(meter, neighbours),
      ...present.month(month),
      suspicious,
      late: late && present.entry(late),
    }));
    return { id, number, entrance, phones: (residents.get(id) ?? []).map(({ phone }) => phone), meters };
  });
}

/** The last period to have opened, or the coming one while no meter has had a window yet. */
async function usualPeriod(db, { latest, coming }) {
  const read = await db
    .selectFrom('meters')
    .select('id')
    .where('firstPeriod', '<=', latest)
    .limit(1)
    .executeTakeFirst();
  return read ? latest : coming;
}

/** A period's progress, and a page of the apartments that have meters to `show`. */
export async function readingsBoard(db, viewer, calendar, query) {
  const { period = await usualPeriod(db, calendar), show, q = '', limit, cursor } = query;
  const [after = ''] = readCursor(cursor, ['string']) ?? [];
  const sheet = await periodSheet(db, period);
  const prefix = apartmentKey(q);
  const found = sheet.filter(
    ({ apartment, lines }) =>
      apartment.sortKey > after && apartment.numberKey.startsWith(prefix) && lines.some(FILTERS[show]),
  );
  const page = pageOf(found, limit, ({ apartment }) => [apartment.sortKey]);
  const reminder = await db
    .selectFrom('readingReminders')
    .select('sentAt')
    .where('period', '=', period)
    .executeTakeFirst();
  return {
    window: { ...calendar.windowOf(period), open: calendar.isOpenFor(period) },
    comingPeriod: calendar.coming,
    counts: countsOf(sheet),
    remindedAt: reminder?.sentAt ?? null,
    items: await presentApartments(db, viewer, page.items, FILTERS[show]),
    next: page.next,
  };
}
