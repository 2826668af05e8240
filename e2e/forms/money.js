import { BANK } from '../../backend/testing/money.js';
import { fillBank } from '../support/bills.js';
import { field, press } from '../support/locators.js';

export default [
  {
    name: 'a new catalogue item',
    file: 'hooks/money/useCatalogItemForm.js',
    call: /^POST \/catalog/,
    button: 'Save',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/catalog' });
      await press(page, 'Add a service');
      await field(page, 'Name').fill('Window cleaning');
      await field(page, 'Price').fill('900');
      return {
        page,
        edit: () => field(page, 'Name').fill('Carpet cleaning'),
        storedText: 'Window cleaning',
        countStored: async () => (await manager.get('/catalog')).items.length,
      };
    },
  },
  {
    name: 'an order',
    file: 'hooks/money/useOrderForm.js',
    call: /^POST \/orders/,
    button: 'Order and pay',
    async arrange({ building, openApp }) {
      const item = await building.manager.post('/catalog', { title: 'Window cleaning', priceKop: 150_000 });
      const resident = await building.addResident();
      const page = await openApp(resident, { path: `/extras/${item.id}` });
      await page.getByLabel('Date').fill('2027-01-25');
      await field(page, /^Comment/).fill('Three windows');
      return {
        page,
        edit: () => field(page, /^Comment/).fill('Four windows'),
        storedText: 'Three windows',
        countStored: async () =>
          (await resident.get(`/apartments/${resident.apartment.id}/requests`)).items.length,
      };
    },
  },
  {
    name: 'bank details',
    file: 'hooks/money-staff/useBankForm.js',
    call: /^PATCH \/settings/,
    button: 'Save',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/bank' });
      await fillBank(page, BANK);
      return {
        page,
        edit: () => fillBank(page, { ...BANK, bankName: 'Another bank' }),
        storedText: BANK.bankName,
        countStored: async () => Number((await manager.get('/settings')).bank?.bankName === BANK.bankName),
      };
    },
  },
  {
    name: 'the tracked month',
    file: 'hooks/money-staff/useTracking.js',
    call: /^PUT \/tracking/,
    button: 'Save',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/bank' });
      await press(page, /^Tracking of payments/);
      await page.getByRole('switch').click();
      return {
        page,
        edit: () => press(page, 'A month earlier'),
        storedText: 'December 2026',
        countStored: async () => Number((await manager.get('/tracking')).fromMonth === '2026-12-01'),
      };
    },
  },
  {
    name: 'a change of owner',
    file: 'hooks/money-staff/useOwnerChangeForm.js',
    call: /^POST \/apartments\/.*\/owner-change/,
    button: 'Change the owner',
    confirm: 'Yes, change',
    async arrange({ building, openApp }) {
      const { apartment } = await building.addResident();
      const page = await openApp(building.manager, { path: `/staff/apartments/${apartment.id}` });
      await press(page, /^Change of owner/);
      await field(page, 'The new owner’s phone').fill('+7 912 555-00-01');
      const balance = () => building.manager.get(`/apartments/${apartment.id}/balance`);
      return {
        page,
        edit: () => press(page, 'A month later'),
        storedText: 'January 2027',
        countStored: async () => (await balance()).formerOwners.length,
      };
    },
  },
];
