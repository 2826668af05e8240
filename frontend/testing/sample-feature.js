import { emitEvent, server } from './server';

// A small feature that uses every part of the data layer, for that layer's own tests.

const postsQuery = (app) => ({
  queryKey: ['posts'],
  queryFn: () => app.getJson('/posts'),
  ...app.keptOffline(),
});

export const cachedPosts = (app) => app.queryClient.getQueryData(['posts']);

export const features = (app) => [
  {
    events: { posted: () => app.refresh(['posts']) },
    notifications: {
      posted: ({ id, urgent }) => ({
        id: `post:${id}`,
        category: 'news',
        title: id,
        url: `/news/${id}`,
        urgent,
      }),
      withdrawn: ({ id }) => ({ withdraw: `post:${id}` }),
    },
    prefetch: () => app.queryClient.prefetchQuery(postsQuery(app)),
    outbox: {
      note: {
        steps: [
          app.uploadStep(),
          {
            name: 'send',
            run: ({ id, payload, progress }, { transport }) =>
              transport.request('POST', '/notes', { clientId: id, ...payload, ...progress }),
          },
        ],
      },
      value: {
        supersedes: () => true,
        steps: [
          { name: 'send', run: ({ payload }, { transport }) => transport.request('POST', '/notes', payload) },
        ],
      },
    },
  },
];

/** The feature's side of the server. */
export function serveSample() {
  const posts = [];
  const notes = [];
  Object.assign(server.routes, {
    'GET /posts': () => posts,
    'POST /media': ({ body }) => ({ key: `key-${body.name}` }),
    'POST /notes': ({ me, body }) => void notes.push({ from: me.user.phone, ...body }),
  });
  function publish(id, fields) {
    posts.push(id);
    emitEvent('posted', { id, ...fields });
  }
  return { posts, notes, publish };
}
