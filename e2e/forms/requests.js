import { addRequest, addSlot } from '../../backend/testing/requests.js';
import { choose, field, press } from '../support/locators.js';

const TOMORROW_AT_NINE = '2027-01-21T06:00:00Z';
const countAt = async (person, path) => (await person.get(path)).items.length;

export default [
  {
    name: 'a request',
    file: 'hooks/requests/useRequestForm.js',
    call: /^POST \/requests$/,
    button: 'Send request',
    async arrange({ building, openApp }) {
      const page = await openApp(await building.addResident(), { path: '/requests/new' });
      await choose(page, 'Plumbing');
      await field(page, 'What happened?').fill('The tap drips');
      await choose(page, 'Time to be agreed');
      return {
        page,
        edit: () => field(page, 'What happened?').fill('The pipe has burst'),
        storedText: 'The tap drips',
        countStored: () => countAt(building.manager, '/requests'),
      };
    },
  },
  {
    name: 'a rating',
    file: 'hooks/requests/useRatingForm.js',
    call: /^POST \/ratings$/,
    button: 'Send rating',
    async arrange({ building, openApp }) {
      const page = await openApp(await building.addResident(), { path: '/rate' });
      await choose(page, '4 stars');
      return {
        page,
        edit: () => choose(page, '2 stars'),
        storedText: '4 stars',
        countStored: () => countAt(building.manager, '/ratings'),
      };
    },
  },
  {
    name: 'a new visit time',
    file: 'hooks/requests/useRescheduleForm.js',
    call: /^PUT \/requests\/.*\/slot$/,
    button: 'Save',
    async arrange({ building: { manager, addResident }, openApp }) {
      await addSlot(manager, TOMORROW_AT_NINE);
      const { id } = await addRequest(await addResident());
      const page = await openApp(manager, { path: `/staff/requests/${id}` });
      await press(page, 'Reschedule');
      await choose(page, '09:00–11:00');
      return {
        page,
        edit: () => choose(page, 'Time to be agreed'),
        storedText: '09:00–11:00',
        countStored: async () => (await manager.get(`/requests/${id}`)).history.length - 1,
      };
    },
  },
  {
    name: 'a series of slots',
    file: 'hooks/requests/useSlotSeriesForm.js',
    call: /^POST \/slots\/series$/,
    button: 'Add',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/slots' });
      await press(page, 'Next week');
      await press(page, 'Add slots');
      return {
        page,
        edit: () => choose(page, '4 h'),
        storedText: '09:00–11:00',
        countStored: async () => (await countAt(manager, '/slots')) / 40,
      };
    },
  },
  {
    name: 'a slot’s number of places',
    file: 'hooks/requests/useSlotPlacesForm.js',
    call: /^PATCH \/slots\//,
    button: 'Save',
    async arrange({ building: { manager }, openApp }) {
      const { id } = await addSlot(manager, TOMORROW_AT_NINE);
      const page = await openApp(manager, { path: '/staff/slots' });
      await page.getByRole('button', { name: /^Open the slot/ }).click();
      await field(page, 'Requests in one slot').fill('2');
      return {
        page,
        edit: () => field(page, 'Requests in one slot').fill('5'),
        storedText: 'Places: 2',
        countStored: async () => (await manager.get(`/slots/${id}`)).capacity - 1,
      };
    },
  },
];
