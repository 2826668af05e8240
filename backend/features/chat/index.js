import { LIMITS } from '@ras/rules/limits';
import { isStaff } from '@ras/rules/roles';
import { scope, visibleSince } from '../../platform/access/rules.js';
import { nothing, page, string } from '../../platform/http/answers.js';
import { flag, id, object, orNull, paging, text, uuid } from '../../platform/http/schemas.js';
import { inboxThread, message, person } from './answers.js';
import { forgetUser } from './forget.js';
import { closeThread, isUnanswered, listInbox } from './inbox.js';
import {
  PHOTO_KIND,
  listMessages,
  presentMessage,
  presentMessageEvent,
  sendMessage,
  visibleMessage,
} from './messages.js';
import { changeBlock, deleteStrangersThread, describePerson, listBlocked } from './strangers.js';
import { livingUser } from './threads.js';
import { describeUnread, markRead } from './unread.js';

const MESSAGES_PER_PAGE = 30;
const personScope = scope.custom('person', (db, { params }) => livingUser(db, params.id));
const messageScope = scope.custom('thread', (db, { viewer, params }) =>
  visibleMessage(db, viewer, params.id),
);

/** What the route and the socket's frame share. */
const sending = ({ write }) => ({
  role: 'user',
  body: {
    clientId: uuid,
    'apartmentId?': orNull(id),
    'threadUserId?': orNull(id),
    'text?': text(LIMITS.chatMessage),
    'photoKey?': orNull(id),
    'asStaff?': flag,
  },
  returns: message,
  handler: ({ viewer, body }) => write((tx) => sendMessage(tx, viewer, body)),
});

/** `threadOf(request)` gives the thread's id, and the instant from which the viewer sees it. */
const listing = (db, threadOf) => ({
  query: paging(MESSAGES_PER_PAGE),
  returns: page(message, { 'unanswered?': { ...flag, description: 'For staff only' } }),
  async handler(request) {
    const [threadId, since] = threadOf(request);
    const messages = await listMessages(db, request, threadId, since);
    return isStaff(request.viewer.role)
      ? { ...messages, unanswered: await isUnanswered(db, threadId) }
      : messages;
  },
});

const threadRoutes = ({ db, write }) => ({
  'POST /messages': {
    summary: "Send a message, as the socket's `message` frame does",
    scope: { name: 'thread' },
    ...sending({ write }),
  },
  'GET /apartments/:id/messages': {
    summary: "An apartment's thread, newest first; for a resident, from their own link onward",
    role: 'member',
    scope: scope.row('apartments'),
    ...listing(db, ({ viewer, row }) => [row.id, visibleSince(viewer, row.id)]),
  },
  'GET /me/messages': {
    summary: "The caller's personal thread, newest first",
    role: 'user',
    scope: scope.self,
    ...listing(db, ({ viewer }) => [viewer.id]),
  },
  'POST /messages/:id/read': {
    summary: 'Mark a thread read up to this message',
    role: 'user',
    scope: messageScope,
    body: { 'asStaff?': flag },
    returns: nothing,
    handler: ({ viewer, row, body }) => write((tx) => markRead(tx, viewer, row, body.asStaff)),
  },
});

const staffRoutes = ({ db, write }) => ({
  'GET /inbox': {
    summary: 'Every thread with its last message, unanswered ones first',
    role: 'staff',
    scope: scope.building,
    query: paging(30),
    returns: page(inboxThread),
    handler: ({ query }) => listInbox(db, query),
  },
  'GET /messages/:id': {
    summary: 'One message',
    role: 'staff',
    scope: messageScope,
    returns: message,
    handler: ({ viewer, row }) => presentMessage(viewer, row),
  },
  'POST /messages/:id/close': {
    summary: 'Say that the thread which ends with this message needs no answer',
    role: 'staff',
    scope: messageScope,
    returns: nothing,
    handler: ({ viewer, row }) => write((tx) => closeThread(tx, viewer, row)),
  },
  'GET /users/:id': {
    summary: 'The phone and the apartments of the person behind a personal thread',
    role: 'staff',
    scope: personScope,
    returns: person,
    handler: ({ row }) => describePerson(db, row),
  },
  'GET /users/:id/messages': {
    summary: "Someone's personal thread, newest first",
    role: 'staff',
    scope: personScope,
    ...listing(db, ({ row }) => [row.id]),
  },
});

const managerRoutes = ({ db, write }) => ({
  'PUT /users/:id/blocked': {
    summary: 'Keep a phone with no apartment from sending messages and photos, or let it again',
    role: 'manager',
    scope: personScope,
    body: { blocked: flag },
    returns: person,
    handler: ({ row, body }) => write((tx) => changeBlock(tx, row, body.blocked)),
  },
  'GET /blocked-users': {
    summary: 'The blocked phones',
    role: 'manager',
    scope: scope.building,
    query: paging(),
    returns: page(object({ id: string, phone: string })),
    handler: ({ query }) => listBlocked(db, query),
  },
  'DELETE /users/:id/messages': {
    summary: 'Delete the thread of a phone with no apartment',
    role: 'manager',
    scope: personScope,
    returns: nothing,
    handler: ({ row }) => write((tx) => deleteStrangersThread(tx, row.id)),
  },
});

export default function chat(context) {
  const { db } = context;
  return {
    routes: { ...threadRoutes(context), ...staffRoutes(context), ...managerRoutes(context) },
    frames: { message: sending(context) },
    events: { message: (event) => presentMessageEvent(db, event.id) },
    photos: { [PHOTO_KIND]: (viewer, messageId) => visibleMessage(db, viewer, messageId) },
    hooks: { describeViewer: (viewer) => describeUnread(db, viewer), deleteAccount: forgetUser },
  };
}
