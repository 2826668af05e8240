import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useCorrectionForm } from '@/hooks/meters-staff/useCorrectionForm';
import { usePhonedReadings } from '@/hooks/meters-staff/usePhonedReadings';
import { useOrderForm } from '@/hooks/money/useOrderForm';
import { useOutageUpdate } from '@/hooks/news-staff/useOutageUpdate';
import { usePostEditor } from '@/hooks/news-staff/usePostEditor';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { signInWithCode, signOut } from '@/services/auth';
import { queryClient } from '@/services/cache';
import { momentOf } from '@/services/news/draft';
import { pass } from '@/testing/app';
import { listedMeter } from '@/testing/meters';
import { phone } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';

const PHONE = '+79120000001';
const SETTINGS = { utcOffsetMinutes: 180, meterWindowStart: 15, meterWindowEnd: 25 };
const [STARTS, ENDS, LATER] = ['20', '21', '22'].map((day) => `2027-01-${day}T06:00:00.000Z`);
const OUTAGE = { id: 'p1', kind: 'outage', service: 'lift', startsAt: STARTS, endsAt: ENDS, updates: [] };
const ITEM = { id: 'tap', title: 'Кран', priceKop: 50_000, version: 'v1' };
const METER = listedMeter('m1', '120.500', { valuesVersion: 'v1', later: [], device: { generation: 1 } });

const tryOf = (fields) => ({ clientId: 'old', content: JSON.stringify(fields) });

/** Each form with the drafts that release 1.0 kept of a try that it never got an answer to. */
const FORMS = {
  request: {
    route: 'POST /requests',
    drafts: () => ({
      'request:flat-1': {
        category: 'plumbing',
        description: 'Течёт ',
        photos: ['a.jpg'],
        slot: { id: null },
      },
      'request-attempt:flat-1': { clientId: 'old', keys: { 'a.jpg': 'uploaded' } },
    }),
    useForm: (onSaved) => useRequestForm({ apartmentId: 'flat-1' }, onSaved),
    body: { description: 'Течёт', photoKeys: ['uploaded'] },
    edit: { description: 'Уже не течёт' },
    line: 'Течёт',
  },
  order: {
    route: 'POST /orders',
    drafts: () => ({
      'order:flat-1:tap': { date: '2027-01-25', comment: 'Утром' },
      'order:flat-1:tap:attempt': tryOf({ date: '2027-01-25', comment: 'Утром', itemId: 'tap' }),
    }),
    useForm: (onPlaced) => useOrderForm({ item: ITEM, apartment: { id: 'flat-1' }, onPlaced }),
    body: { date: '2027-01-25', comment: 'Утром' },
    edit: { comment: 'Вечером' },
    line: 'Утром',
  },
  'outage update': {
    route: 'POST /news/p1/updates',
    drafts: () => ({
      'outage-update:p1': { type: 'newEnd', text: 'Ждём трос', endsAt: momentOf(LATER), notify: true },
      'outage-update:p1:attempt': tryOf({ text: 'Ждём трос', endsAt: LATER, restored: false, notify: true }),
    }),
    useForm: (onSaved) => useOutageUpdate({ ...OUTAGE, version: 'v2' }, onSaved),
    body: { endsAt: LATER, restored: false },
    edit: { type: 'restored' },
    line: 'Ждём трос',
  },
  correction: {
    route: 'POST /meters/m1/corrections',
    drafts: () => ({
      [`correction:m1:${METER.period}`]: { value: '124', reason: 'Акт' },
      [`correction:m1:${METER.period}:attempt`]: tryOf({ period: METER.period, value: '124', reason: 'Акт' }),
    }),
    useForm: (onSaved) => useCorrectionForm({ meter: METER, neighbours: [], onSaved }).form,
    body: { value: '124' },
    edit: { value: '125' },
    line: '124',
  },
  post: {
    route: 'POST /news',
    drafts: () => ({ 'post:new': { title: 'Субботник', body: 'В десять', clientId: 'old' } }),
    useForm: (onSaved) => usePostEditor(undefined, onSaved).form,
    body: { title: 'Субботник' },
    edit: { title: 'Уборка' },
    line: 'Субботник',
  },
};

async function openAfterUpgrade({ route, drafts, useForm }, { stored = true, editedBefore } = {}) {
  jest.useFakeTimers({ now: Date.parse(STARTS) });
  const { user } = addAccount(PHONE, { settings: SETTINGS });
  const kept = Object.entries(drafts());
  Object.assign(kept[0][1], editedBefore);
  for (const [key, draft] of kept) phone.storage.set(`draft:${user.id}:${key}`, JSON.stringify(draft));
  const sent = [];
  server.routes['POST /attempts/close'] = () => ({ stored });
  server.routes[route] = ({ body }) => {
    sent.push(body);
    return { id: 'made', apartmentId: 'flat-1', value: '124.000' };
  };
  await signInWithCode(PHONE, '000000');
  const onSaved = jest.fn();
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useForm(onSaved), { wrapper });
  return { sent, onSaved, result, send: () => act(() => Promise.all([result.current.submitForm(), pass()])) };
}

afterEach(() => act(signOut));

describe.each(Object.keys(FORMS))('a try that release 1.0 left unanswered: %s', (name) => {
  const { body, edit, line } = FORMS[name];

  test('is repeated under its own id', async () => {
    const { sent, onSaved, send } = await openAfterUpgrade(FORMS[name]);
    await send();
    expect(sent).toMatchObject([{ clientId: 'old', ...body }]);
    expect(onSaved).toHaveBeenCalledTimes(1);
    expect([...phone.storage.keys()].filter((key) => key.startsWith('draft:'))).toEqual([]);
  });

  test('is shown to a user who has edited the form since', async () => {
    const { sent, onSaved, result, send } = await openAfterUpgrade(FORMS[name]);
    await act(() => result.current.change(edit));
    await send();
    expect(sent).toMatchObject([{ clientId: 'old', ...body }]);
    expect(onSaved).not.toHaveBeenCalled();
    expect(result.current.storedEarlier.lines).toContain(line);
  });
});

test.each(['order', 'outage update', 'correction'])(
  'an edit from before the upgrade is no resend: %s',
  async (name) => {
    const { body, edit, line } = FORMS[name];
    const { sent, result, send } = await openAfterUpgrade(FORMS[name], { editedBefore: edit });
    await send();
    expect(sent).toMatchObject([{ clientId: 'old', ...body }]);
    expect(result.current.storedEarlier.lines).toContain(line);
  },
);

test('a try that was never stored gives way to the edited form', async () => {
  const { sent, send } = await openAfterUpgrade(FORMS.order, {
    stored: false,
    editedBefore: FORMS.order.edit,
  });
  await send();
  expect(sent).toMatchObject([{ clientId: expect.not.stringMatching('old'), comment: 'Вечером' }]);
});

test('a phoned reading keeps its id', async () => {
  const { sent, result } = await openAfterUpgrade({
    route: 'POST /meters/m1/readings',
    drafts: () => ({
      [`phoned:${METER.apartmentId}:${METER.period}`]: { m1: { text: '124', clientId: 'old' } },
    }),
    useForm: () => usePhonedReadings([METER]),
  });
  await act(() => Promise.all([result.current.finish(), pass()]));
  expect(sent).toMatchObject([{ clientId: 'old', value: '124' }]);
});
