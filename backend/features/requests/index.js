import { LIMITS } from '@ras/rules/limits';
import { REQUEST_CATEGORIES, REQUEST_STATUSES } from '@ras/rules/requests';
import { canSee, scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { many, mapOf, page, whole } from '../../platform/http/answers.js';
import {
  editing,
  filledText,
  flag,
  id,
  listOf,
  object,
  oneOf,
  orNull,
  paging,
  text,
  uuid,
} from '../../platform/http/schemas.js';
import { listedRequest, wholeRequest } from './answers.js';
import { markEmergency, moveRequest, rescheduleRequest } from './lifecycle.js';
import { listBoard, listForApartment, openNumbersOf } from './lists.js';
import { openRequest } from './opening.js';
import { withAllPhones } from './phones.js';
import { slotRoutes } from './slot-routes.js';
import { describeRequest, outlineRequest } from './views.js';

const ownRequest = scope.row('requests', { since: 'createdAt' });
const maySee = (viewer, request) => canSee(viewer, request.apartmentId, request.createdAt);

const readingRoutes = ({ db }) => ({
  'GET /requests': {
    summary: 'The board: requests of one status, or with `q` those of a request or apartment number',
    role: 'staff',
    scope: scope.building,
    query: {
      ...paging(),
      'status?': { ...oneOf(REQUEST_STATUSES), default: 'new' },
      'q?': text(LIMITS.apartmentNumber),
    },
    returns: page(listedRequest, { counts: mapOf(whole) }),
    handler: ({ viewer, query }) => listBoard(db, viewer, query),
  },
  'GET /apartments/:id/requests': {
    summary: 'Requests and orders, newest first; `current` keeps the open ones and those awaiting a rating',
    role: 'member',
    scope: scope.row('apartments'),
    query: { ...paging(), 'current?': flag },
    returns: page(listedRequest),
    handler: ({ viewer, row, query }) => listForApartment(db, viewer, row.id, query),
  },
  'GET /me/open-requests': {
    summary: 'The numbers of the open requests that the caller made as a resident',
    role: 'user',
    scope: scope.self,
    returns: object({ numbers: many(whole) }),
    handler: async ({ viewer }) => ({ numbers: await openNumbersOf(db, viewer.id) }),
  },
  'GET /requests/:id': {
    summary: 'One request with its history',
    role: 'member',
    scope: ownRequest,
    returns: wholeRequest,
    handler: async ({ viewer, row }) => withAllPhones(db, viewer, await describeRequest(db, viewer, row.id)),
  },
});

function changingRoutes({ db, writeOnce }) {
  const answering = (purpose, change) => ({
    returns: wholeRequest,
    async handler(request) {
      const { viewer, body, row } = request;
      const answer = await writeOnce(request, purpose, async (tx) =>
        describeRequest(tx, viewer, (await change(tx, { ...body, viewer, id: row.id })).id),
      );
      // An answer that release 1.0 remembered lacks today's fields.
      const described = answer.version ? answer : await describeRequest(db, viewer, answer.id);
      return withAllPhones(db, viewer, described);
    },
  });

  return {
    'POST /requests': {
      summary: 'Ask for a tradesperson, booking the slot if one is named',
      role: 'member',
      scope: scope.bodyApartment,
      body: {
        clientId: uuid,
        apartmentId: id,
        category: oneOf(REQUEST_CATEGORIES),
        description: filledText(LIMITS.requestDescription),
        'slotId?': orNull(id),
        'photoKeys?': listOf(id, LIMITS.requestPhotos),
        'emergency?': { ...flag, description: 'For staff' },
        'messageId?': { ...orNull(id), description: 'For staff: a chat message whose photo is added' },
        'asStaff?': {
          ...flag,
          description: "For staff in their own apartment: open it on the office's part",
        },
      },
      ...answering('request', openRequest),
    },
    'POST /requests/:id/status': {
      summary: 'Move a request on; a resident can only cancel, before a confirmed visit starts',
      role: 'member',
      scope: ownRequest,
      body: { ...editing, status: oneOf(REQUEST_STATUSES) },
      ...answering('move of a request', moveRequest),
    },
    'PUT /requests/:id/slot': {
      summary: 'Reschedule a request to another slot, or to none',
      role: 'staff',
      scope: ownRequest,
      body: { ...editing, slotId: orNull(id) },
      ...answering('new visit time', rescheduleRequest),
    },
    'PUT /requests/:id/emergency': {
      summary: 'Mark a request as an emergency, which puts it first on the board, or take the mark off',
      role: 'staff',
      scope: ownRequest,
      body: { emergency: flag },
      ...answering('emergency mark', markEmergency),
    },
  };
}

export default function requests(context) {
  async function presentChange({ id: requestId, kind = null, position = null, actor = null, userId }) {
    const request = await outlineRequest(context.db, requestId);
    const change = { ...request, kind, position, actor };
    return (viewer) => maySee(viewer, request) && { ...change, byViewer: userId === viewer.id };
  }

  return {
    routes: { ...readingRoutes(context), ...changingRoutes(context), ...slotRoutes(context) },
    events: { 'request.changed': presentChange },
    photos: {
      request: async (viewer, requestId) => maySee(viewer, await findRow(context.db, 'requests', requestId)),
    },
  };
}
