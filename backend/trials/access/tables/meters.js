import { HOUR_MS } from '@ras/rules/durations';
import { advanceClock } from '../../../testing/clock.js';
import { fetchExport, saveExport } from '../../../testing/meters.js';
import { uploadPhoto } from '../../../testing/photos.js';
import { APARTMENT, HOUSEHOLD, MANAGER, STAFF } from '../callers.js';
import { of, onNew } from '../calls.js';

export const routes = ({ home, people, make, earlier, withId }) => ({
  'GET /apartments/:id/meters': [APARTMENT, of(home)],
  'GET /meters/:id/readings': [APARTMENT, of(earlier.meter)],
  'GET /meters/:id/history': [APARTMENT, of(earlier.meter)],
  'POST /meters/:id/readings': [APARTMENT, onNew(make.meter, () => withId({ value: '125.000' }))],
  'PUT /readings/:id/photo': [
    APARTMENT,
    async (person, name) => {
      const sender = APARTMENT.includes(name) ? person : people.resident;
      const { id } = await (await make.meter()).send('125.000', {}, sender);
      return { id, body: { photoKey: await uploadPhoto(person.token ? person : sender) } };
    },
  ],
  'POST /apartments/:id/meters': [
    MANAGER,
    () => ({ id: home.id, body: { type: 'hot_water', serial: `HW-${make.number()}`, lastValue: '7.000' } }),
  ],
  'PATCH /meters/:id': [MANAGER, onNew(make.meter, () => ({ location: 'Кухня' }))],
  'DELETE /meters/:id': [MANAGER, onNew(make.meter)],
  'POST /meters/:id/corrections': [MANAGER, onNew(make.meter, () => withId({ value: '121', reason: 'Акт' }))],
  'POST /meters/:id/replacements': [
    MANAGER,
    onNew(make.meter, () => withId({ finalValue: '122', firstValue: '0', serial: `N-${make.number()}` })),
  ],
  'POST /replacements/:id/corrections': [
    MANAGER,
    onNew(
      async () => (await make.meter()).replace('122', '0', { serial: `N-${make.number()}` }),
      () => withId({ finalValue: '123', firstValue: '1' }),
    ),
  ],
  'GET /readings/board': [STAFF],
  'GET /readings/export': [STAFF, () => ({ query: { format: 'csv' } })],
  'POST /readings/exports/:id/saved': [STAFF, () => fetchExport(people.manager)],
  'GET /readings/round': [STAFF],
  'GET /readings/round-sheet': [STAFF, () => ({ query: { format: 'csv' } })],
  'GET /readings/reminders': [STAFF],
  'POST /readings/:id/review': [STAFF, onNew(async () => (await make.meter()).send('125.000'))],
  // Residents can be reminded once an hour.
  'POST /readings/reminders': [STAFF, () => advanceClock(HOUR_MS)],
});

export function events({ people: { dispatcher }, make, earlier }) {
  async function remind() {
    advanceClock(HOUR_MS);
    await make.meter();
    await dispatcher.post('/readings/reminders');
  }
  return [
    ['meters.changed', APARTMENT, () => earlier.meter.send('126.000')],
    ['meters.reviewed', HOUSEHOLD, () => earlier.meter.correct('127.000')],
    ['meters.reminder', HOUSEHOLD, remind],
    ['meters.reminded', STAFF, remind],
    ['meters.exported', STAFF, () => saveExport(dispatcher)],
  ];
}
