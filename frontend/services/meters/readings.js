import { formatReading, parseReading } from '@ras/rules/reading';
import { holdsValue, READING_KIND } from '../delivery/reading-kind';
import { sendJson } from '../http';
import { discardItem, dropItemPhoto, enqueue, outboxItems } from '../outbox';
import { refreshMeters } from './index';

const isForDial = ({ payload }, { period, generation }) =>
  payload.period === period && payload.generation === generation;

/**
 * What was last given for a meter in this period, as `{ value, photo, photoKey, isRefused }`. `photo` names a
 * file that is still on the phone, and `photoKey` one that the server has.
 */
export function lastEntry({ meter, unsent, photoItem }) {
  if (unsent && holdsValue(unsent) && isForDial(unsent, meter)) {
    const { payload, photo, state } = unsent;
    return { value: payload.value, photo, photoKey: payload.photoKey, isRefused: state === 'refused' };
  }
  const isOnItsWay = photoItem && photoItem.state !== 'refused' && isForDial(photoItem, meter);
  return {
    value: meter.current?.value ?? null,
    photo: isOnItsWay ? photoItem.photo : null,
    photoKey: meter.current?.photoKey ?? undefined,
  };
}

/** The meters as the hints should see them, with unsent values in place of accepted ones. */
export const metersAsEntered = (standings) =>
  standings.map((standing) => {
    const { value } = lastEntry(standing);
    return { ...standing.meter, current: value && { value } };
  });

export const isSentBy = ({ current }, userId) => Boolean(current?.readingId) && current.userId === userId;

/** A corrected typo is still the reading that the sender's earlier photo shows, unless that went to another meter. */
export function photoKeyToKeep(standing, standings, userId) {
  const { photoKey } = lastEntry(standing);
  const isOthers = photoKey === standing.meter.current?.photoKey && !isSentBy(standing.meter, userId);
  const hasMoved = standings.some((other) => other !== standing && lastEntry(other).photoKey === photoKey);
  return isOthers || hasMoved ? undefined : photoKey;
}

/** Saves a value (thousandths) and its photo in the outbox. Whatever the server has already is not sent again. */
export async function saveReading(standing, { value, photo = null, photoKey, disputed }, userId) {
  const { meter, state, unsent, photoItem } = standing;
  const before = lastEntry(standing);
  const isSameValue = !before.isRefused && parseReading(before.value) === value;

  if (!isSameValue || photo !== before.photo || disputed) {
    const { apartmentId, id: meterId, period, generation } = meter;
    const payload = { apartmentId, meterId, period, generation, value: formatReading(value), disputed };
    if (!photo) payload.photoKey = photoKey;
    else if (isSameValue && state === 'accepted' && isSentBy(meter, userId))
      payload.readingId = meter.current.readingId;
    await enqueue({ kind: READING_KIND, lane: meterId, payload, photo });
  }
  for (const item of [unsent, photoItem]) if (item?.state === 'refused') await discardItem(item.id);
}

/** Deletes a value from the phone. Gives false if it has reached the server meanwhile. */
export async function withdrawReading(id) {
  const isStillHere = outboxItems().some((item) => item.id === id && holdsValue(item));
  if (isStillHere) await discardItem(id);
  return isStillHere;
}

export const dropUnsentPhoto = ({ unsent, photoItem }, name) =>
  Promise.all([unsent, photoItem].filter((item) => item?.photo === name).map(({ id }) => dropItemPhoto(id)));

export async function removeSentPhoto({ id, apartmentId, current }) {
  await sendJson('PUT', `/readings/${current.readingId}/photo`, { photoKey: null });
  refreshMeters({ apartmentId, meterId: id });
}
