import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const basePath = join(import.meta.dirname, '../..');

const APP_ORDER = 'Imports run one way: screen → hook → service → rules.';
const SERVER_ORDER = 'Imports run one way: route → feature logic → platform → rules.';

const inApp = (...folders) => folders.map((folder) => `frontend/${folder}`);

const features = readdirSync(join(basePath, 'backend/features'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

// A feature imports only those before it, so no circle can form. One that is not listed can't be imported.
const FEATURE_ORDER = [
  'building',
  'auth',
  'media',
  'meters',
  'news',
  'chat',
  'payments',
  'bills',
  'orders',
  'requests',
  'ratings',
  'checkout',
  'ownership',
  'imports',
];

function mayImport(feature, other) {
  const [own, theirs] = [feature, other].map((name) => FEATURE_ORDER.indexOf(name));
  return feature === other || (theirs >= 0 && (own < 0 || theirs < own));
}

const featureZones = features.flatMap((feature) => [
  ...features
    .filter((other) => !mayImport(feature, other))
    .map((other) => ({
      target: `backend/features/${feature}`,
      from: `backend/features/${other}`,
      message: `This could close a circle: ${other} is not before ${feature} in FEATURE_ORDER.`,
    })),
  {
    target: `backend/features/!(${feature})/**/*`,
    from: `backend/features/${feature}`,
    except: ['api.js'],
    message: 'A feature reaches another only through its api.js.',
  },
  {
    target: [`backend/features/${feature}/!(index|*routes).js`, `backend/features/${feature}/*/**`],
    from: `backend/features/${feature}/{index,*routes}.js`,
    message: SERVER_ORDER,
  },
]);

export const layers = {
  basePath,
  zones: [
    { target: 'rules', from: ['backend', 'frontend'], message: 'Rules import only other rules.' },
    { target: 'frontend', from: 'backend', message: 'The app and the server share only rules/.' },
    { target: 'backend', from: 'frontend', message: 'The app and the server share only rules/.' },

    { target: inApp('components'), from: inApp('app'), message: APP_ORDER },
    { target: inApp('hooks'), from: inApp('app', 'components'), message: APP_ORDER },
    { target: inApp('services'), from: inApp('app', 'components', 'hooks'), message: APP_ORDER },
    {
      target: inApp('stores', 'styles'),
      from: inApp('app', 'components', 'hooks', 'services'),
      message: 'Stores and styles stand below the services.',
    },
    {
      target: inApp('app', 'components', 'hooks'),
      from: inApp('services/http.js'),
      message: 'Only services call the server.',
    },
    {
      target: 'frontend/services/delivery',
      from: 'frontend',
      except: ['services/delivery', 'node_modules'],
      message: 'This folder also runs in plain Node, so it imports only itself and rules.',
    },
    {
      target: ['backend/platform', 'backend/features', 'backend/*.js', 'frontend'],
      from: ['backend/testing', 'backend/trials', 'frontend/testing', 'e2e', 'bench'],
      message: 'The product is shipped without its tests.',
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
