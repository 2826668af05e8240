import { OUTAGE, postAs } from '../../backend/testing/news.js';
import { plainImage } from '../../backend/testing/photos.js';
import { button, field, press } from '../support/locators.js';
import { chooseFile } from '../support/news.js';

export default [
  {
    name: 'a new post with a photo',
    file: 'hooks/news-staff/usePostEditor.js',
    call: /^POST \/news$/,
    button: 'Publish',
    async arrange({ building: { manager }, openApp }) {
      const page = await openApp(manager, { path: '/staff/news/edit' });
      await field(page, 'Title').fill('First words');
      await field(page, 'Text').fill('Text');
      await chooseFile(page, /^Choose/, 'a.png', await plainImage().png().toBuffer());
      await button(page, /^Remove/).waitFor();
      await press(page, 'Preview');
      return {
        page,
        async edit() {
          await press(page, 'Back');
          await field(page, 'Title').fill('Other words');
          await press(page, 'Preview');
        },
        storedText: 'First words',
        countStored: async () => (await manager.get('/news')).items.length,
      };
    },
  },
  {
    name: 'an outage update',
    file: 'hooks/news-staff/useOutageUpdate.js',
    call: /^POST \/news\/.+\/updates/,
    button: 'Publish',
    async arrange({ building: { manager }, openApp }) {
      const { id } = await postAs(manager, 'Valve', OUTAGE);
      const page = await openApp(manager, { path: `/staff/news/${id}` });
      await press(page, 'Add an update');
      await field(page, 'Note').fill('Still digging');
      return {
        page,
        edit: () => field(page, 'Note').fill('Nearly there'),
        storedText: 'Still digging',
        countStored: async () => (await manager.get(`/news/${id}`)).updates.length,
      };
    },
  },
];
