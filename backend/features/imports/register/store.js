import { addApartments, addLinks, apartmentsByKey, newLinksAmong } from '../../building/api.js';
import { addMeters, newMetersAmong } from '../../meters/api.js';

export const REGISTER_COUNTS = [
  'imported',
  'unchanged',
  'replaced',
  'newApartments',
  'newLinks',
  'newMeters',
];

const STORING = { apartments: addApartments, links: addLinks, meters: addMeters };
const PREVIEWING = {
  // Nothing is stored under such an id, so all that the apartment holds counts as new.
  apartments: (_db, records) => records.map(({ key }) => ({ id: `new ${key}`, numberKey: key })),
  links: newLinksAmong,
  meters: newMetersAmong,
};

/** Adds what is new in a batch of apartments, or only counts it. */
export async function importApartments(db, records, { dryRun }) {
  const keys = records.map(({ key }) => key);
  const stored = await apartmentsByKey(db, keys);
  const add = dryRun ? PREVIEWING : STORING;
  const created = await add.apartments(
    db,
    records.filter(({ key }) => !stored.has(key)),
  );
  created.forEach((apartment) => stored.set(apartment.numberKey, apartment));

  const all = (part) =>
    records.flatMap((record) =>
      record[part].map((item) => ({ ...item, apartmentId: stored.get(record.key).id })),
    );
  const links = await add.links(db, all('residents'));
  const meters = await add.meters(db, all('meters'));

  const touched = new Set([
    ...created.map(({ id }) => id),
    ...[...links, ...meters].map(({ apartmentId }) => apartmentId),
  ]);
  return {
    imported: touched.size,
    unchanged: records.length - touched.size,
    newApartments: created.length,
    newLinks: links.length,
    newMeters: meters.length,
  };
}
