import { isStaff } from '@ras/rules/roles';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { instant } from '../../platform/time.js';

function actorOf(viewer) {
  if (!viewer) return 'server';
  return isStaff(viewer.role) ? 'staff' : 'resident';
}

/** Tells the apps to refetch a request. `step` says what happened, when it is worth a notification. */
export const requestChanged = (tx, request, step) =>
  publish(tx, to.apartment(request.apartmentId), 'request.changed', { id: request.id, ...step });

/** Records who opened, moved or rescheduled a request, given as it now stands. No viewer means a job. */
export async function recordStep(tx, { viewer, actor = actorOf(viewer), kind, request, slot }) {
  const { position } = await tx
    .selectFrom('requestSteps')
    .select(({ fn }) => fn.countAll().as('position'))
    .where('requestId', '=', request.id)
    .executeTakeFirst();
  const step = { position, kind, userId: viewer?.id ?? null, actor };
  await tx
    .insertInto('requestSteps')
    .values({
      ...step,
      requestId: request.id,
      status: request.status,
      slotStart: slot?.start ?? null,
      slotEnd: slot?.end ?? null,
      at: instant(),
    })
    .execute();
  await requestChanged(tx, request, step);
}
