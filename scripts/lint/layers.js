import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const basePath = join(import.meta.dirname, '../..');

const APP_ORDER = 'Imports run one way: screen → hook → service → rules.';
const SERVER_ORDER = 'Imports run one way: route → feature logic → platform → rules.';

const inApp = (...folders) => folders.map((folder) => `frontend/${folder}`);

const featureZones = readdirSync(join(basePath, 'backend/features')).flatMap((feature) => [
  {
    target: `backend/features/!(${feature})/**`,
    from: `backend/features/${feature}`,
    except: ['api.js'],
    message: 'A feature reaches another only through its api.js.',
  },
  {
    target: `backend/features/${feature}/!(index|*routes).js`,
    from: `backend/features/${feature}/*routes.js`,
    message: SERVER_ORDER,
  },
]);

export const layers = {
  basePath,
  zones: [
    { target: 'rules', from: ['backend', 'frontend'], message: 'Rules import only other rules.' },
    { target: 'frontend', from: 'backend', message: 'The app and the server share only rules/.' },
    { target: 'backend', from: 'frontend', message: 'The app and the server share only rules/.' },

    { target: inApp('components', 'styles'), from: inApp('app'), message: APP_ORDER },
    { target: inApp('hooks'), from: inApp('app', 'components'), message: APP_ORDER },
    { target: inApp('services', 'stores'), from: inApp('app', 'components', 'hooks'), message: APP_ORDER },
    {
      target: inApp('app', 'components'),
      from: inApp('services/http.js'),
      message: 'Screens reach the server through a hook.',
    },

    {
      target: 'backend/platform',
      from: ['backend/features', 'backend/demo', 'backend/server.js'],
      message: SERVER_ORDER,
    },
    { target: 'backend/features', from: ['backend/demo', 'backend/server.js'], message: SERVER_ORDER },
    ...featureZones,
  ],
};
