import { apartmentKey, premisesOf } from '@ras/rules/apartment';
import { pagedList } from '../cache';
import { serverNow } from '../clock';
import { saveFile } from '../device/sharing';
import { getJson, http, sendJson } from '../http';
import i18n from '../i18n';
import { meterKeys, refreshBoard, refreshMeters } from './index';

// These lie below the resident's keys, so the same events refresh them.
const staffKeys = {
  board: (filter) => [...meterKeys.board, filter],
  reminder: [...meterKeys.board, 'reminder'],
  inPeriod: (apartmentId, period) => [...meterKeys.list(apartmentId), period],
  lookup: (text) => ['apartment-lookup', text],
};
const AFRESH = { refetchOnMount: 'always', gcTime: 0 };

export const boardQuery = (filter) => pagedList(staffKeys.board(filter), '/readings/board', filter);

export const reminderQuery = {
  queryKey: staffKeys.reminder,
  queryFn: () => getJson('/readings/reminders'),
  ...AFRESH,
};

export const metersInPeriodQuery = (apartmentId, period) => ({
  queryKey: staffKeys.inPeriod(apartmentId, period),
  queryFn: () => getJson(`/apartments/${apartmentId}/meters`, { period }),
  ...AFRESH,
});

/** The apartment with exactly that number, else all that the text fits by more than the start of their number. */
async function findApartments(text) {
  const { items } = await getJson('/apartments', { q: text, limit: 100 });
  const key = apartmentKey(text);
  const exact = items.filter(({ number }) => apartmentKey(number) === key);
  const onlyStartsWith = ({ number }) =>
    [number, premisesOf(number).number].map(apartmentKey).some((own) => own !== key && own.startsWith(key));
  return exact.length > 0 ? exact : items.filter((apartment) => !onlyStartsWith(apartment));
}

export const lookupQuery = (text) => ({
  queryKey: staffKeys.lookup(text),
  queryFn: () => findApartments(text),
  enabled: text !== '',
  retry: false,
  ...AFRESH,
});

// The change's event refreshes the same, but the person who made it should not depend on the socket.
const change = ({ id: meterId, apartmentId }, method, url, data) =>
  sendJson(method, url, data).finally(() => {
    refreshMeters({ apartmentId, meterId });
    refreshBoard();
  });

export const addMeter = (apartmentId, fields) =>
  change({ apartmentId }, 'POST', `/apartments/${apartmentId}/meters`, fields);
export const editMeter = (meter, fields) => change(meter, 'PATCH', `/meters/${meter.id}`, fields);
export const retireMeter = (meter) => change(meter, 'DELETE', `/meters/${meter.id}`);
export const correctMeter = (meter, fields) =>
  change(meter, 'POST', `/meters/${meter.id}/corrections`, { ...fields, period: meter.period });
export const replaceMeter = (meter, fields) =>
  change(meter, 'POST', `/meters/${meter.id}/replacements`, fields);
export const correctReplacement = (meter, replacement, fields) =>
  change(meter, 'POST', `/replacements/${replacement.id}/corrections`, fields);
export const reviewReading = (meter, readingId) => change(meter, 'POST', `/readings/${readingId}/review`);

/** Typed text with when, and for which device, it was typed. It may be sent much later. */
export const typedNow = (meter, text) => ({
  text,
  enteredAt: new Date(serverNow()).toISOString(),
  generation: meter.device.generation,
});

export const sendStaffReading = (meter, fields) =>
  change(meter, 'POST', `/meters/${meter.id}/readings`, { ...fields, period: meter.period, phonedIn: true });

export const remindMissing = (fields) =>
  sendJson('POST', '/readings/reminders', fields).finally(refreshBoard);

async function download(url, name, { period, format, layout }) {
  const { data, headers } = await http.get(url, {
    params: { period, format, layout, language: i18n.language },
    responseType: 'arraybuffer',
  });
  const mimeType = headers['content-type'].split(';')[0];
  await saveFile({ name: `${name}-${period.slice(0, 7)}.${format}`, mimeType, content: data });
  return headers;
}

export async function exportReadings(options) {
  const { 'x-export-id': id } = await download('/readings/export', 'readings', options);
  // The file is saved either way. Without this the board only goes on naming the export before.
  if (id) await sendJson('POST', `/readings/exports/${id}/saved`).then(refreshBoard, () => {});
}
export const saveRoundSheet = (options) => download('/readings/round-sheet', 'round', options);
