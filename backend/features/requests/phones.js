import { isStaff } from '@ras/rules/roles';
import { activeLinks } from '../building/api.js';

// Phones are added last, so that no remembered answer keeps one after its account is deleted.

async function phonesById(db, things) {
  const ids = [...new Set(things.map(({ userId }) => userId).filter(Boolean))];
  if (ids.length === 0) return new Map();
  const users = await db.selectFrom('users').select(['id', 'phone']).where('id', 'in', ids).execute();
  return new Map(users.map(({ id, phone }) => [id, phone]));
}

/** For staff, adds the `phone` behind each `userId`. A request that staff opened has no resident's to give. */
export async function withPhones(db, viewer, things) {
  if (!isStaff(viewer.role)) return things;
  const phones = await phonesById(db, things);
  return things.map((thing) => ({ ...thing, phone: (!thing.byStaff && phones.get(thing.userId)) || null }));
}

export async function withAllPhones(db, viewer, described) {
  if (!isStaff(viewer.role)) return described;
  const [request, ...history] = await withPhones(db, viewer, [described, ...described.history]);
  const links = await activeLinks(db)
    .select('phone')
    .where('apartmentId', '=', request.apartmentId)
    .orderBy('phone')
    .execute();
  return { ...request, history, residentPhones: links.map(({ phone }) => phone) };
}
