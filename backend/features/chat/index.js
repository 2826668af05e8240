import { LIMITS } from '@ras/rules/limits';
import { scope, visibleSince } from '../../platform/access/rules.js';
import { flag, id, orNull, paging, text, uuid } from '../../platform/http/schemas.js';
import { forgetUser } from './forget.js';
import { describePerson, listInbox } from './inbox.js';
import { PHOTO_KIND, listMessages, presentMessageEvent, sendMessage, visibleMessage } from './messages.js';
import { livingUser } from './threads.js';
import { describeUnread, markRead } from './unread.js';

const MESSAGES_PER_PAGE = 30;
const personScope = scope.custom('person', (db, { params }) => livingUser(db, params.id));

const threadRoutes = ({ db, write }) => ({
  'GET /apartments/:id/messages': {
    summary: "An apartment's thread, newest first; for a resident, from their own link onward",
    role: 'member',
    scope: scope.row('apartments'),
    query: paging(MESSAGES_PER_PAGE),
    handler: (request) =>
      listMessages(db, request, request.row.id, visibleSince(request.viewer, request.row.id)),
  },
  'GET /me/messages': {
    summary: "The caller's personal thread, newest first",
    role: 'user',
    scope: scope.self,
    query: paging(MESSAGES_PER_PAGE),
    handler: (request) => listMessages(db, request, request.viewer.id),
  },
  'POST /messages/:id/read': {
    summary: 'Mark a thread read up to this message',
    role: 'user',
    scope: scope.custom('thread', (on, { viewer, params }) => visibleMessage(on, viewer, params.id)),
    body: { 'asStaff?': flag },
    handler: ({ viewer, row, body }) => write((tx) => markRead(tx, viewer, row, body.asStaff)),
  },
});

const staffRoutes = ({ db }) => ({
  'GET /inbox': {
    summary: 'Every thread with its last message, unanswered ones first',
    role: 'staff',
    scope: scope.building,
    query: paging(30),
    handler: ({ query }) => listInbox(db, query),
  },
  'GET /users/:id': {
    summary: 'The phone and the apartments of the person behind a personal thread',
    role: 'staff',
    scope: personScope,
    handler: ({ row }) => describePerson(db, row),
  },
  'GET /users/:id/messages': {
    summary: "Someone's personal thread, newest first",
    role: 'staff',
    scope: personScope,
    query: paging(MESSAGES_PER_PAGE),
    handler: (request) => listMessages(db, request, request.row.id),
  },
});

export default function chat(context) {
  const { db, write } = context;
  return {
    routes: { ...threadRoutes(context), ...staffRoutes(context) },
    frames: {
      message: {
        role: 'user',
        body: {
          clientId: uuid,
          'apartmentId?': orNull(id),
          'threadUserId?': orNull(id),
          'text?': text(LIMITS.chatMessage),
          'photoKey?': orNull(id),
          'asStaff?': flag,
        },
        handler: ({ viewer, body }) => write((tx) => sendMessage(tx, viewer, body)),
      },
    },
    events: { message: (event) => presentMessageEvent(db, event.id) },
    photos: { [PHOTO_KIND]: (viewer, messageId) => visibleMessage(db, viewer, messageId) },
    hooks: { describeViewer: (viewer) => describeUnread(db, viewer), deleteAccount: forgetUser },
  };
}
