import { choose, field, press } from '../support/locators.js';

const PHONE = '+79123456789';

async function openApartment(building, openApp) {
  const { apartment } = await building.addResident(undefined, { phone: PHONE });
  const path = `/apartments/${apartment.id}`;
  const page = await openApp(building.manager, { path: `/staff${path}` });
  return { page, residents: async () => (await building.manager.get(path)).residents };
}

export default [
  { file: 'hooks/sign-in/usePhoneForm.js', triedIn: 'e2e/sign-in.spec.js' },
  { file: 'hooks/sign-in/useCodeForm.js', triedIn: 'e2e/sign-in.spec.js' },
  {
    name: 'a new apartment',
    file: 'hooks/building/useApartmentForm.js',
    call: /^POST \/apartments/,
    button: 'Save',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/apartments' });
      await press(page, 'Add an apartment');
      await field(page, 'Number').fill('14');
      return {
        page,
        edit: () => field(page, 'Number').fill('41'),
        storedText: 'Apartment 14',
        countStored: async () => (await manager.get('/apartments')).items.length,
      };
    },
  },
  {
    name: 'a new link',
    file: 'hooks/building/useLinks.js',
    call: /^POST \/apartments\/.*\/residents/,
    button: 'Link',
    confirm: 'Yes, link',
    async arrange({ building, openApp }) {
      const { page, residents } = await openApartment(building, openApp);
      await press(page, 'Link a phone');
      await field(page, 'Phone number').fill('89120000001');
      return {
        page,
        edit: () => field(page, 'Phone number').fill('89120000002'),
        storedText: '+7 912 000-00-01',
        countStored: async () => (await residents()).length - 1,
      };
    },
  },
  {
    name: "a link's corrected phone",
    file: 'hooks/building/useLinks.js',
    call: /^PATCH \/apartments\/.*\/residents/,
    button: 'Save',
    confirm: 'Yes, link',
    async arrange({ building, openApp }) {
      const { page, residents } = await openApartment(building, openApp);
      await press(page, 'Edit +7 912 345-67-89');
      await field(page, 'Phone number').fill('89120000001');
      return {
        page,
        edit: () => field(page, 'Phone number').fill('89120000002'),
        storedText: '+7 912 000-00-01',
        countStored: async () => (await residents()).filter(({ phone }) => phone !== PHONE).length,
      };
    },
  },
  {
    name: 'a new staff member',
    file: 'hooks/building/useRoles.js',
    call: /^PUT \/staff/,
    button: 'Save',
    confirm: 'Confirm',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/roles' });
      await press(page, 'Add a staff member');
      await field(page, 'Phone number').fill(PHONE);
      return {
        page,
        edit: () => choose(page, 'Manager'),
        storedText: 'Dispatcher',
        countStored: async () =>
          (await manager.get('/staff')).items.filter(({ role }) => role === 'dispatcher').length,
      };
    },
  },
  {
    name: 'a change of settings',
    file: 'hooks/building/useSettingsForm.js',
    call: /^PATCH \/settings/,
    button: 'Save',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/settings' });
      await field(page, 'Name').fill('Birch');
      return {
        page,
        edit: () => field(page, 'Name').fill('Maple'),
        storedText: 'Birch',
        countStored: async () => Number((await manager.get('/settings')).associationName === 'Birch'),
      };
    },
  },
];
