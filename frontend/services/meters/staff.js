import { apartmentKey } from '@ras/rules/apartment';
import { pagedList } from '../cache';
import { saveFile } from '../device/sharing';
import { getJson, http, sendJson } from '../http';
import i18n from '../i18n';
import { BOARD, refreshBoard, refreshMeters } from './index';

export const boardQuery = (filter) => pagedList([...BOARD, filter], '/readings/board', filter);

/** The apartment with exactly that number, else the only one with that account or resident's phone. */
export async function findApartment(text) {
  const { items } = await getJson('/apartments', { q: text });
  const key = apartmentKey(text);
  const exact = items.find(({ number }) => apartmentKey(number) === key);
  const others = items.filter(({ number }) => !apartmentKey(number).startsWith(key));
  return exact ?? (others.length === 1 ? others[0] : null);
}

// The change's event refreshes the same, but the person who made it should not depend on the socket.
const change = ({ id: meterId, apartmentId }, method, url, data) =>
  sendJson(method, url, data).finally(() => refreshMeters({ apartmentId, meterId }));

export const addMeter = (apartmentId, fields) =>
  change({ apartmentId }, 'POST', `/apartments/${apartmentId}/meters`, fields);
export const editMeter = (meter, fields) => change(meter, 'PATCH', `/meters/${meter.id}`, fields);
export const retireMeter = (meter) => change(meter, 'DELETE', `/meters/${meter.id}`);
export const correctMeter = (meter, fields) =>
  change(meter, 'POST', `/meters/${meter.id}/corrections`, fields);
export const replaceMeter = (meter, fields) =>
  change(meter, 'POST', `/meters/${meter.id}/replacements`, { ...fields, generation: meter.generation });
export const correctReplacement = (meter, replacement, fields) =>
  change(meter, 'POST', `/replacements/${replacement.id}/corrections`, fields);
export const reviewReading = (meter, readingId) => change(meter, 'POST', `/readings/${readingId}/review`);

export const sendPhonedReading = (meter, fields) =>
  change(meter, 'POST', `/meters/${meter.id}/readings`, {
    ...fields,
    period: meter.period,
    generation: meter.generation,
    phonedIn: true,
  });

export const remindMissing = () => sendJson('POST', '/readings/reminders').finally(refreshBoard);

export async function exportReadings(period, format) {
  const { data, headers } = await http.get('/readings/export', {
    params: { period, format, language: i18n.language },
    responseType: 'arraybuffer',
  });
  const mimeType = headers['content-type'].split(';')[0];
  await saveFile({ name: `readings-${period.slice(0, 7)}.${format}`, mimeType, content: data });
}
