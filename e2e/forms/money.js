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
];
