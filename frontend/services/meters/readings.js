import { formatReading, parseReading } from '@ras/rules/reading';
import { holdsValue } from './standing';
import { discardItem, enqueue } from '../outbox';
import { READING_KIND } from '../delivery/reading-kind';

/** The item with this period's value that has yet to be accepted, if any. */
const openItem = ({ meter, unsent }) =>
  unsent && holdsValue(unsent) && unsent.payload.period === meter.period ? unsent : null;

/** What the resident last gave for a meter in this period: `{ value, photo }`, either of which may be null. */
export function lastEntry(standing) {
  const item = openItem(standing);
  if (item) return { value: item.payload.value, photo: item.photo };
  const { meter, photoItem } = standing;
  const isOnItsWay = photoItem && photoItem.state !== 'refused' && photoItem.payload.period === meter.period;
  return { value: meter.current?.value ?? null, photo: isOnItsWay ? photoItem.photo : null };
}

/** The meters as the hints should see them, with unsent values in place of accepted ones. */
export const metersAsEntered = (standings) =>
  standings.map((standing) => {
    const { value } = lastEntry(standing);
    return { ...standing.meter, current: value && { value } };
  });

/** Saves a value (thousandths) and its photo in the outbox. Whatever the server has already is not sent again. */
export async function saveReading(standing, { value, photo }, userId) {
  const { meter, state, unsent, photoItem } = standing;
  const before = lastEntry(standing);
  const isSameValue = state !== 'refused' && parseReading(before.value) === value;
  if (isSameValue && (photo ?? null) === before.photo) return;

  const own = meter.current?.readingId && meter.current.userId === userId ? meter.current : null;
  const { apartmentId, id: meterId, period, generation } = meter;
  const payload = { apartmentId, meterId, period, generation, value: formatReading(value) };
  if (isSameValue && state === 'accepted' && photo && own) payload.readingId = own.readingId;
  // A corrected typo is still the reading that the earlier photo shows.
  else if (!photo && own?.photoKey) payload.photoKey = own.photoKey;
  await enqueue({ kind: READING_KIND, lane: meterId, payload, photo });

  for (const item of [unsent, photoItem]) if (item?.state === 'refused') await discardItem(item.id);
}
