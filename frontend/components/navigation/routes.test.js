import { readdirSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import { signOut, signInWithCode } from '@/services/auth';
import i18n from '@/services/i18n';
import { useSession } from '@/stores/session';
import { pass } from '@/testing/app';
import { nativeFaults } from '@/testing/native-faults';
import { answerAs, startSampleServer } from '@/testing/sample-server';
import { addAccount } from '@/testing/server';

// Every route, drawn with React Native's own components and the real server's sample building.

const ROUTES = readdirSync(`${__dirname}/../../app`, { recursive: true })
  .filter((file) => /(?<!_layout)\.js$/.test(file))
  .map((file) => file.replaceAll('\\', '/').replace(/(\/index)?\.js$/, ''));
const routesIn = (...groups) => ROUTES.filter((route) => groups.includes(route.split('/')[0]));

let building;
let warnings;

/** Does `action`, then lets the app run until it asks the server for nothing more. */
async function settle(action) {
  await act(async () => action?.());
  for (let known, count = -1; known !== count;) {
    known = count;
    await act(async () => {
      await pass(200);
      count = await building.answered();
      await pass(200);
    });
  }
}

const labelled = (key) => screen.getAllByLabelText(new RegExp(`^${i18n.t(key)}`))[0];
const press = (key) => settle(() => fireEvent.press(labelled(key)));

async function start(person, changes) {
  const me = { ...(await person.call('GET', '/me')), ...changes };
  answerAs(person);
  addAccount(me.user.phone, me);
  await signInWithCode(me.user.phone, '000000');
  useSession.setState(useSession.getInitialState());
  renderRouter('./app');
  await settle();
  return me;
}

function faults() {
  const unfinished = [LoadingState, ErrorState].filter((state) => screen.UNSAFE_queryAllByType(state).length);
  const crashed = screen.queryByText(i18n.t('home:crash.title')) ? ['crashed'] : [];
  return [
    ...nativeFaults(screen.toJSON()),
    ...warnings.splice(0),
    ...unfinished.map(({ name }) => name),
    ...crashed,
  ];
}

/** `ids` fills in `[id]` by the folder before it. `sheets` names the buttons to press on a route. */
async function faultsOnRoutes(routes, { ids, queries = {}, sheets = {} }) {
  const found = {};
  for (const route of routes) {
    const bare = route.replace(/^\(.*?\)\/?/, '/');
    const path = bare.replace(/(\w+)\/\[id\]/, (whole, folder) => `${folder}/${ids[folder]}`);
    await settle(() => router.navigate(path + (queries[bare] ?? '')));
    expect(screen).toHavePathname(path);
    const seen = faults();
    for (const key of sheets[bare] ?? []) {
      await press(key);
      seen.push(...faults());
      await press('close');
    }
    if (seen.length > 0) found[route] = seen;
    while (router.canDismiss()) await settle(router.back);
  }
  return found;
}

const firstId = async (person, path) => (await person.call('GET', path)).items[0].id;

beforeAll(async () => {
  building = await startSampleServer();
});
afterAll(() => building.stop());

beforeEach(() => {
  jest.useFakeTimers();
  warnings = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(parts.join(' ').slice(0, 300)));
  }
});
afterEach(() => act(signOut));

test('each route belongs to a group that is drawn below', () => {
  const drawn = routesIn('(tabs)', '(resident)', '(staff)');
  const entrances = ['(sign-in)/code', '(sign-in)/phone', '+not-found', 'awaiting-link'];
  expect(ROUTES.filter((route) => !drawn.includes(route)).sort()).toEqual(entrances);
});

test('a resident’s screens', async () => {
  const resident = building.residents[11];
  const { apartments } = await start(resident);
  const home = `/apartments/${apartments[0].id}`;
  const ids = {
    bills: await firstId(resident, `${home}/bills`),
    extras: await firstId(resident, '/catalog'),
    meters: await firstId(resident, `${home}/meters`),
    news: await firstId(resident, '/news'),
    requests: await firstId(resident, `${home}/requests`),
  };
  const routes = routesIn('(tabs)', '(resident)').filter((route) => route !== '(tabs)/staff');
  expect(await faultsOnRoutes(routes, { ids, queries: { '/pay': `?billId=${ids.bills}` } })).toEqual({});
});

test('a manager’s screens and sheets', async () => {
  const { manager, residents } = building;
  const { user, apartments } = await residents[11].call('GET', '/me');
  const ids = {
    apartment: apartments[0].id,
    apartments: apartments[0].id,
    news: await firstId(manager, '/news'),
    person: user.id,
    requests: await firstId(manager, `/apartments/${apartments[0].id}/requests`),
  };
  const meterSheets = ['history', 'correct', 'replace', 'edit'].map((name) => `metersStaff:actions.${name}`);
  const sheets = {
    '/staff/apartments': ['building:apartments.add'],
    '/staff/apartments/[id]': ['building:link.add', ...meterSheets],
    '/staff/catalog': ['moneyStaff:catalog.add'],
    '/staff/news/edit': ['newsStaff:useTemplate'],
    '/staff/readings': ['metersStaff:export.open'],
    '/staff/roles': ['building:staff.add'],
    '/staff/slots': ['requestsStaff:series.title'],
  };
  await start(manager);
  expect(await faultsOnRoutes(['(tabs)/staff', ...routesIn('(staff)')], { ids, sheets })).toEqual({});
});

test('awaiting a link, signing in and a wrong address', async () => {
  await start(building.residents[0], { apartments: [] });
  const steps = {
    '/awaiting-link': () => press('profile:title'),
    '/phone': () => settle(signOut),
    '/code': async () => {
      await settle(() => fireEvent.changeText(labelled('signIn:phone.label'), '+79120000001'));
      await press('signIn:phone.submit');
    },
    '/nowhere': () => settle(() => router.navigate('/nowhere')),
  };
  for (const [path, step] of Object.entries(steps)) {
    await step();
    expect(screen).toHavePathname(path);
    expect({ [path]: faults() }).toEqual({ [path]: [] });
  }
});
