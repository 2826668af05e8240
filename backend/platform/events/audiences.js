import { isStaff } from '@ras/rules/roles';

const only = (topic) => ({ topic, staffToo: 0 });
const withStaff = (topic) => ({ topic, staffToo: 1 });

/** Who may be told of an event. Its type's presenter can narrow this at delivery, never widen it. */
export const to = {
  everyone: only('everyone'),
  members: withStaff('residents'),
  staff: withStaff('staff'),
  apartment: (apartmentId) => withStaff(`apartment:${apartmentId}`),
  residentsOf: (apartmentId) => only(`apartment:${apartmentId}`),
  user: (userId) => only(`user:${userId}`),
  userAndStaff: (userId) => withStaff(`user:${userId}`),
  // Reaches the caches of every instance, and no app.
  servers: only('servers'),
};

/** Maps each topic that a viewer follows to the instant from which they may. */
export function topicsOf(viewer) {
  const topics = new Map([
    [to.everyone.topic, ''],
    [to.user(viewer.id).topic, ''],
  ]);
  if (viewer.links.size > 0) topics.set(to.members.topic, '');
  for (const [apartmentId, link] of viewer.links) topics.set(to.apartment(apartmentId).topic, link.linkedAt);
  return topics;
}

export const isInAudience = (viewer, event) =>
  (event.staffToo === 1 && isStaff(viewer.role)) || event.createdAt >= viewer.topics.get(event.topic);
