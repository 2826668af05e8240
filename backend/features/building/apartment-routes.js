import { LIMITS } from '@ras/rules/limits';
import { RESIDENCY_KINDS } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { nothing, page, whole } from '../../platform/http/answers.js';
import {
  editing,
  flag,
  integer,
  object,
  oneOf,
  orNull,
  paging,
  repeatable,
  text,
} from '../../platform/http/schemas.js';
import { apartmentAnswer, linkAnswer, reachAnswer } from './answers.js';
import { changeApartment, createApartment, deleteApartment } from './apartments.js';
import { countReach, describeApartment, listApartments, listEntrances } from './directory.js';
import { changeLink, linkResident, unlinkResident } from './links.js';
import { phoneOrRefuse, typedPhone } from './users.js';

const apartmentNumber = text(3 * LIMITS.apartmentNumber);
const apartmentDetails = {
  'areaM2?': { anyOf: [orNull({ type: 'number' }), text(20)] },
  'accountNo?': text(LIMITS.accountNo),
  'entrance?': orNull(integer(1, LIMITS.entrance)),
};

const fieldsOf = ({ body: { clientId: _clientId, phone, ...fields } }) => ({
  ...fields,
  ...(phone !== undefined && { phone: phoneOrRefuse(phone) }),
});
const linkOf = ({ row, params }) => ({ apartmentId: row.id, userId: params.userId });

export const apartmentRoutes = (context) => ({
  'GET /apartments': {
    summary: 'Apartments in order with their residents; `q` finds by number, account, phone or name',
    role: 'staff',
    scope: scope.building,
    query: { ...paging(100), 'q?': text(60), 'hasApp?': flag },
    returns: page(apartmentAnswer),
    handler: ({ query }) => listApartments(context.db, query),
  },
  'GET /entrances': {
    summary: 'The entrances in use, each with its count of apartments',
    role: 'staff',
    scope: scope.building,
    returns: page(object({ entrance: whole, apartments: whole })),
    handler: async () => ({ items: await listEntrances(context.db), next: null }),
  },
  'GET /reach': {
    summary:
      'How many apartments there are, how many have a linked phone, and from how many someone has signed in',
    role: 'staff',
    scope: scope.building,
    returns: reachAnswer,
    handler: async () => ({ ...(await countReach(context.db)), textsSetUp: context.sms.isSetUp }),
  },
  'POST /apartments': {
    summary: 'Add an apartment or other premises',
    role: 'manager',
    scope: scope.building,
    body: { ...repeatable, number: apartmentNumber, ...apartmentDetails },
    returns: apartmentAnswer,
    handler: (request) =>
      context.writeOnce(request, 'new apartment', (tx) => createApartment(tx, fieldsOf(request))),
  },
  'GET /apartments/:id': {
    summary: 'One apartment with its residents',
    role: 'staff',
    scope: scope.row('apartments'),
    returns: apartmentAnswer,
    handler: ({ row }) => describeApartment(context.db, row),
  },
  'PATCH /apartments/:id': {
    summary: 'Change an apartment',
    role: 'manager',
    scope: scope.row('apartments'),
    body: { ...editing, 'number?': apartmentNumber, ...apartmentDetails },
    returns: apartmentAnswer,
    handler: (request) =>
      context.writeOnce(request, 'change of an apartment', (tx) =>
        changeApartment(tx, request.row.id, fieldsOf(request)),
      ),
  },
  'DELETE /apartments/:id': {
    summary: 'Delete a mistaken apartment with its links; 409 `has_history` once it has been used',
    role: 'manager',
    scope: scope.row('apartments'),
    returns: nothing,
    handler: ({ row }) => context.write((tx) => deleteApartment(context, tx, row.id)),
  },
});

export const linkRoutes = ({ write, writeOnce }) => ({
  'POST /apartments/:id/residents': {
    summary:
      'Link a phone to an apartment; only staff see the `name`, and `onlyNew` refuses to change a link',
    role: 'manager',
    scope: scope.row('apartments'),
    body: {
      ...repeatable,
      phone: typedPhone,
      kind: oneOf(RESIDENCY_KINDS),
      'name?': text(LIMITS.name),
      'onlyNew?': flag,
    },
    returns: linkAnswer,
    handler: (request) =>
      writeOnce(request, 'new link', (tx) =>
        linkResident(tx, { ...fieldsOf(request), apartmentId: request.row.id }),
      ),
  },
  'PATCH /apartments/:id/residents/:userId': {
    summary: 'Correct a link; with another phone it keeps its start and gets another `userId`',
    role: 'manager',
    scope: scope.row('apartments'),
    body: { ...editing, 'phone?': typedPhone, 'kind?': oneOf(RESIDENCY_KINDS), 'name?': text(LIMITS.name) },
    returns: linkAnswer,
    handler: (request) =>
      writeOnce(request, 'change of a link', (tx) => changeLink(tx, linkOf(request), fieldsOf(request))),
  },
  'DELETE /apartments/:id/residents/:userId': {
    summary: 'Remove a link; the API, photos and open sockets are cut at once',
    role: 'manager',
    scope: scope.row('apartments'),
    returns: nothing,
    handler: (request) => write((tx) => unlinkResident(tx, linkOf(request))),
  },
});
