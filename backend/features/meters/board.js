import { apartmentKey } from '@ras/rules/apartment';
import { groupBy, idsOf } from '@ras/rules/lists';
import { LRUCache } from 'lru-cache';
import { pageOf, readCursor } from '../../platform/paging.js';
import { activeLinks } from '../building/api.js';
import { exportedAs } from './export/record.js';
import { entriesShown, formatOrNull, phonesOf, presentDetails, presenterFor } from './present.js';
import { FILTERS } from './progress.js';
import { lastReminder } from './reminders.js';
import { sheetOf } from './sheet.js';

async function presentApartments(db, viewer, apartments, { period, exported }) {
  if (apartments.length === 0) return [];
  const sheet = await sheetOf(db, apartments, period);
  const shown = sheet.flatMap(({ lines }) => lines.flatMap((line) => entriesShown(line, period)));
  const phones = await phonesOf(db, shown);
  const ids = idsOf(apartments);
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
        lists: Object.keys(FILTERS).filter((name) => FILTERS[name](line, exported)),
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

// Open boards ask again after every reading, and all staff are shown the same. An apartment gets new `counts`
// whenever its meters change, and a new `apartment` whenever the building's people do.
const presented = new LRUCache({ max: 400 });

async function presentHomes(db, viewer, homes, facts) {
  const kept = homes.map(({ apartment, counts }) => {
    const found = presented.get(counts);
    return { apartment, counts, item: found?.apartment === apartment ? found.item : null };
  });
  const fresh = kept.filter(({ item }) => !item);
  const items = await presentApartments(
    db,
    viewer,
    fresh.map(({ apartment }) => apartment),
    facts,
  );
  fresh.forEach((home, at) => presented.set(home.counts, Object.assign(home, { item: items[at] })));
  return kept.map(({ item }) => item);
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
      found.push({ apartment, counts: own });
    if (found.length > limit) break;
  }
  const page = pageOf(found, limit, ({ apartment }) => [apartment.sortKey]);
  const items = await presentHomes(db, viewer, page.items, { period, exported });
  return {
    window: { ...calendar.windowOf(period), open: calendar.isOpenFor(period) },
    latestPeriod: calendar.latest,
    comingPeriod: calendar.coming,
    counts,
    remindedAt: await lastReminder(db, period),
    exportedAt: exported.exportedAt,
    items: items.map((item) => ({
      ...item,
      meters: item.meters.filter(({ lists }) => lists.includes(show)),
    })),
    next: page.next,
  };
}
