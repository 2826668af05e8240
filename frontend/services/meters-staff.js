import { apartmentKey } from '@ras/rules/apartment';
import { pagedList, refresh } from './cache';
import { saveFile } from './device/sharing';
import { getJson, http } from './http';
import i18n from './i18n';
import { meterHistoryQuery, metersQuery } from './meters';

const BOARD = 'readings-board';

export const boardQuery = (filter) => pagedList([BOARD, filter], '/readings/board', filter);

/** The apartment with exactly that number, else the only one with that account or resident's phone. */
export async function findApartment(text) {
  const { items } = await getJson('/apartments', { q: text });
  const key = apartmentKey(text);
  const exact = items.find(({ number }) => apartmentKey(number) === key);
  const others = items.filter(({ number }) => !apartmentKey(number).startsWith(key));
  return exact ?? (others.length === 1 ? others[0] : null);
}

// The change's event refreshes the same, but the person who made it should not depend on the socket.
async function change({ id, apartmentId }, method, url, data) {
  try {
    return (await http.request({ method, url, data })).data;
  } finally {
    refresh([BOARD]);
    refresh(meterHistoryQuery(id).queryKey);
    refresh(metersQuery(apartmentId).queryKey);
  }
}

export const addMeter = (apartmentId, fields) =>
  change({ apartmentId }, 'post', `/apartments/${apartmentId}/meters`, fields);
export const editMeter = (meter, fields) => change(meter, 'patch', `/meters/${meter.id}`, fields);
export const retireMeter = (meter) => change(meter, 'delete', `/meters/${meter.id}`);
export const correctMeter = (meter, fields) =>
  change(meter, 'post', `/meters/${meter.id}/corrections`, fields);
export const replaceMeter = (meter, fields) =>
  change(meter, 'post', `/meters/${meter.id}/replacements`, { ...fields, generation: meter.generation });
export const correctReplacement = (meter, replacement, fields) =>
  change(meter, 'post', `/replacements/${replacement.id}/corrections`, fields);
export const reviewReading = (meter, readingId) => change(meter, 'post', `/readings/${readingId}/review`);

export const sendPhonedReading = (meter, fields) =>
  change(meter, 'post', `/meters/${meter.id}/readings`, {
    ...fields,
    period: meter.period,
    generation: meter.generation,
    phonedIn: true,
  });

export async function remindMissing() {
  const { data } = await http.post('/readings/reminders');
  refresh([BOARD]);
  return data;
}

export async function exportReadings(period, format) {
  const { data, headers } = await http.get('/readings/export', {
    params: { period, format, language: i18n.language },
    responseType: 'arraybuffer',
  });
  const mimeType = headers['content-type'].split(';')[0];
  await saveFile({ name: `readings-${period.slice(0, 7)}.${format}`, mimeType, content: data });
}
