import { isManager, isStaff } from '@ras/rules/roles';
import { findRow } from '../database/queries.js';
import { Refusal, forbidden, notFound } from '../refusal.js';

const isMember = (viewer) => isStaff(viewer.role) || viewer.links.size > 0;

const ROLE_CHECKS = {
  anyone: () => null,
  user: () => null,
  member: (viewer) =>
    isMember(viewer) ? null : new Refusal(403, 'not_linked', 'This phone is not linked to an apartment yet.'),
  staff: (viewer) => (isStaff(viewer.role) ? null : forbidden('Only staff may do this.')),
  manager: (viewer) => (isManager(viewer.role) ? null : forbidden('Only a manager may do this.')),
};

export const isKnownRole = (role) => Object.hasOwn(ROLE_CHECKS, role);

export function checkRole(viewer, role) {
  if (!viewer && role !== 'anyone') throw new Refusal(401, 'unauthorized', 'Sign in first.');
  const refusal = ROLE_CHECKS[role](viewer);
  if (refusal) throw refusal;
}

/** Staff see every apartment. A resident sees their own, and what has a `createdAt` only from their link on. */
export function canSee(viewer, apartmentId, createdAt) {
  if (isStaff(viewer.role)) return true;
  const link = viewer.links.get(apartmentId);
  return link !== undefined && (createdAt === undefined || createdAt >= link.linkedAt);
}

/** The instant from which the viewer sees an apartment's chat, requests and orders. Sorts before any for staff. */
export const visibleSince = (viewer, apartmentId) =>
  isStaff(viewer.role) ? '' : viewer.links.get(apartmentId).linkedAt;

/** Loads a row that the viewer may see, or refuses. With `since`, that column must not precede their link. */
export async function visibleRow(db, viewer, table, id, { since } = {}) {
  const row = await findRow(db, table, id);
  const apartmentId = table === 'apartments' ? row?.id : row?.apartmentId;
  if (!row || !canSee(viewer, apartmentId, since && row[since])) throw notFound();
  return row;
}

/** Whose data a route touches. What `load` gives becomes `request.row`. */
export const scope = {
  /** Nothing that belongs to one apartment, or a staff view over all of them. */
  building: { name: 'building' },
  /** Only the caller's own things. */
  self: { name: 'self' },
  /** The row of `table` named by `:id`: an apartment, or something with an `apartmentId`. */
  row: (table, options) => ({
    name: 'apartment',
    load: (db, { viewer, params }) => visibleRow(db, viewer, table, params.id, options),
  }),
  /** The apartment named by `apartmentId` in the body. */
  bodyApartment: {
    name: 'apartment',
    load: (db, { viewer, body }) => visibleRow(db, viewer, 'apartments', body.apartmentId),
  },
  /** A rule of the feature's own: `load(db, request)` gives the thing, or nothing for a 404. */
  custom: (name, load) => ({
    name,
    load: async (db, request) => (await load(db, request)) ?? Promise.reject(notFound()),
  }),
};
