import { LIMITS } from '@ras/rules/limits';
import { RESIDENCY_KINDS, ROLES } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { integer, oneOf, orNull, paging, text } from '../../platform/http/schemas.js';
import { selectPage } from '../../platform/paging.js';
import { changeSettings } from '../../platform/settings.js';
import { deleteAccount, describeViewer } from './account.js';
import {
  changeApartment,
  createApartment,
  describeApartment,
  listApartments,
  listEntrances,
} from './apartments.js';
import { linkResident, unlinkResident } from './links.js';
import { checkedSettings, describeSettings } from './settings.js';
import { phoneOrRefuse, setRole } from './users.js';

const apartmentNumber = text(2 * LIMITS.apartmentNumber);
const apartmentDetails = {
  'areaM2?': { anyOf: [orNull({ type: 'number' }), text(20)] },
  'accountNo?': text(LIMITS.accountNo),
  'entrance?': orNull(integer(1, LIMITS.entrance)),
};

const accountRoutes = (context) => ({
  'GET /me': {
    summary: 'The caller, their apartments, the settings and their unread counts',
    role: 'user',
    scope: scope.self,
    handler: ({ viewer }) => describeViewer(context, viewer),
  },
  'DELETE /me': {
    summary: 'Delete the account; bills, payments and readings stay without the phone',
    role: 'user',
    scope: scope.self,
    handler: ({ viewer }) => context.write((tx) => deleteAccount(context, tx, viewer)),
  },
});

const settingsRoutes = (context) => ({
  'GET /settings': {
    summary: "The association's name, contacts, time zone and meter window",
    role: 'anyone',
    scope: scope.building,
    handler: () => describeSettings(context),
  },
  'PATCH /settings': {
    summary: 'Change settings',
    role: 'manager',
    scope: scope.building,
    body: {
      'associationName?': text(LIMITS.name),
      'contactText?': text(LIMITS.contactText),
      'emergencyPhone?': text(40),
      'privacyUrl?': text(LIMITS.link),
      'timeZone?': text(64),
      'meterWindowStart?': integer(1, 31),
      'meterWindowEnd?': integer(1, 31),
    },
    async handler({ body }) {
      await context.write((tx) => changeSettings(tx, checkedSettings(body)));
      return describeSettings(context);
    },
  },
});

const staffRoutes = ({ db, write }) => ({
  'GET /staff': {
    summary: 'Dispatchers and managers',
    role: 'manager',
    scope: scope.building,
    query: paging(100),
    handler: ({ query }) =>
      selectPage(
        db.selectFrom('users').select(['id', 'phone', 'role', 'createdAt']).where('role', '!=', 'resident'),
        query,
        { createdAt: 'string', id: 'string' },
      ),
  },
  'PUT /staff': {
    summary: 'Give a phone a role; `resident` takes a staff role away',
    role: 'manager',
    scope: scope.building,
    body: { phone: text(40), role: oneOf(ROLES) },
    handler: ({ body }) => write((tx) => setRole(tx, phoneOrRefuse(body.phone), body.role)),
  },
});

const apartmentRoutes = ({ db, write }) => ({
  'GET /apartments': {
    summary: 'Apartments in order with their residents; `q` finds by number, account or phone',
    role: 'staff',
    scope: scope.building,
    query: { ...paging(100), 'q?': text(60) },
    handler: ({ query }) => listApartments(db, query),
  },
  'GET /entrances': {
    summary: 'The entrances in use, each with its count of apartments',
    role: 'staff',
    scope: scope.building,
    handler: async () => ({ items: await listEntrances(db), next: null }),
  },
  'POST /apartments': {
    summary: 'Add an apartment',
    role: 'manager',
    scope: scope.building,
    body: { number: apartmentNumber, ...apartmentDetails },
    handler: ({ body }) => write((tx) => createApartment(tx, body)),
  },
  'GET /apartments/:id': {
    summary: 'One apartment with its residents',
    role: 'staff',
    scope: scope.row('apartments'),
    handler: ({ row }) => describeApartment(db, row),
  },
  'PATCH /apartments/:id': {
    summary: 'Change an apartment',
    role: 'manager',
    scope: scope.row('apartments'),
    body: { 'number?': apartmentNumber, ...apartmentDetails },
    handler: ({ row, body }) => write((tx) => changeApartment(tx, row.id, body)),
  },
  'POST /apartments/:id/residents': {
    summary: 'Link a phone to an apartment',
    role: 'manager',
    scope: scope.row('apartments'),
    body: { phone: text(40), kind: oneOf(RESIDENCY_KINDS) },
    handler: ({ row, body }) =>
      write((tx) =>
        linkResident(tx, { apartmentId: row.id, phone: phoneOrRefuse(body.phone), kind: body.kind }),
      ),
  },
  'DELETE /apartments/:id/residents/:userId': {
    summary: 'Remove a link; the API, photos and open sockets are cut at once',
    role: 'manager',
    scope: scope.row('apartments'),
    handler: ({ row, params }) =>
      write((tx) => unlinkResident(tx, { apartmentId: row.id, userId: params.userId })),
  },
});

export default function building(context) {
  const groups = [accountRoutes, settingsRoutes, staffRoutes, apartmentRoutes];
  return { routes: Object.assign({}, ...groups.map((routesOf) => routesOf(context))) };
}
