const below = (...parts) => ['news', ...parts];

export const newsKeys = {
  lists: below('list'),
  recent: below('list', 'recent'),
  older: (cursor) => below('list', 'older', cursor),
  found: (filter) => below('list', 'found', filter),
  post: (id) => below('post', id),
  unread: below('unread'),
  staff: below('staff'),
  managed: below('staff', 'posts'),
  reach: (id) => below('staff', 'reach', id),
  entrances: below('staff', 'entrances'),
  audience: (choice) => below('staff', 'audience', choice),
};
