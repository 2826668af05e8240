import { LIMITS } from '@ras/rules/limits';
import { REQUEST_CATEGORIES, REQUEST_STATUSES } from '@ras/rules/requests';
import { canSee, scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { filledText, flag, id, listOf, oneOf, orNull, paging, uuid } from '../../platform/http/schemas.js';
import { once } from '../../platform/once.js';
import { moveRequest, openRequest, rescheduleRequest } from './lifecycle.js';
import { slotRoutes } from './slot-routes.js';
import { describeRequest, listBoard, listForApartment, outlineRequest } from './views.js';

const ownRequest = scope.row('requests', { since: 'createdAt' });
const maySee = (viewer, request) => canSee(viewer, request.apartmentId, request.createdAt);

function requestRoutes(context) {
  const { db, write } = context;
  const describeAfter = async (tx, viewer, change) => describeRequest(context, tx, viewer, (await change).id);

  return {
    'GET /requests': {
      summary: 'The board: requests of one status, with the count of each status',
      role: 'staff',
      scope: scope.building,
      query: { ...paging(), 'status?': { ...oneOf(REQUEST_STATUSES), default: 'new' } },
      handler: ({ viewer, query }) => listBoard(context, viewer, query),
    },
    'GET /apartments/:id/requests': {
      summary: 'Requests and orders, newest first; `current` keeps the open ones and those awaiting a rating',
      role: 'member',
      scope: scope.row('apartments'),
      query: { ...paging(), 'current?': flag },
      handler: ({ viewer, row, query }) => listForApartment(context, viewer, row.id, query),
    },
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
      },
      handler: ({ viewer, body }) =>
        write((tx) =>
          once(tx, { viewer, clientId: body.clientId, purpose: 'request' }, () =>
            describeAfter(tx, viewer, openRequest(tx, viewer, body)),
          ),
        ),
    },
    'GET /requests/:id': {
      summary: 'One request with its history',
      role: 'member',
      scope: ownRequest,
      handler: ({ viewer, row }) => describeRequest(context, db, viewer, row.id),
    },
    'POST /requests/:id/status': {
      summary: 'Move a request on; a resident can only cancel, before the visit starts',
      role: 'member',
      scope: ownRequest,
      body: { status: oneOf(REQUEST_STATUSES) },
      handler: ({ viewer, row, body }) =>
        write((tx) => describeAfter(tx, viewer, moveRequest(context, tx, { viewer, id: row.id, ...body }))),
    },
    'PUT /requests/:id/slot': {
      summary: 'Reschedule a request to another slot, or to none',
      role: 'staff',
      scope: ownRequest,
      body: { slotId: orNull(id) },
      handler: ({ viewer, row, body }) =>
        write((tx) => describeAfter(tx, viewer, rescheduleRequest(tx, { viewer, id: row.id, ...body }))),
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
    routes: { ...requestRoutes(context), ...slotRoutes(context) },
    events: { 'request.changed': presentChange },
    photos: {
      request: async (viewer, requestId) => maySee(viewer, await findRow(context.db, 'requests', requestId)),
    },
  };
}
