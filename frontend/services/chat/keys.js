export const chatKeys = {
  inbox: ['chat', 'inbox'],
  messages: ({ apartmentId, threadUserId }) =>
    apartmentId ? ['apartment', apartmentId, 'messages'] : ['chat', 'personal', threadUserId],
  message: (id) => ['chat', 'message', id],
  // Below `building`, so that a change of links refreshes them.
  people: ['building', 'person'],
  person: (id) => [...chatKeys.people, id],
  blocked: ['building', 'person', 'blocked'],
};
