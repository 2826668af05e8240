import { meterMaker } from '../../backend/testing/meters.js';
import { field, press } from '../support/locators.js';

const JANUARY = '2027-01-01';

/** A form of a meter's card. `countStored(meter, listed)` is given the meter's calls and the apartment's list. */
const onCard = ({ name, call, opener, fields, edit, storedText, countStored, before }) => ({
  name,
  file: 'hooks/meters-staff/useMeterForm.js',
  call,
  button: 'Save',
  async arrange({ building, openApp }) {
    const { manager } = building;
    const resident = await building.addResident();
    const meter = await meterMaker(manager, resident)();
    await before?.(meter);
    const page = await openApp(manager, { path: `/staff/apartments/${meter.apartmentId}` });
    for (const label of opener) await press(page, label);
    for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
    const listed = async () => (await manager.get(`/apartments/${meter.apartmentId}/meters`)).items;
    return {
      page,
      edit: () => field(page, edit[0]).fill(edit[1]),
      storedText,
      countStored: async () => countStored(meter, await listed()),
    };
  },
});

const entriesOf = async (meter) => (await meter.month(JANUARY)).entries.length;
const FINAL = 'Old meter’s final value';

export default [
  { name: 'a reading', file: 'hooks/meters/useReadingForm.js', triedIn: 'e2e/meters.spec.js' },
  onCard({
    name: 'a new meter',
    call: /^POST \/apartments\/.*\/meters/,
    opener: ['Add a meter'],
    fields: { 'Serial number': '0077', 'Starting value': '550' },
    edit: ['Serial number', '0078'],
    storedText: '0077',
    countStored: (_meter, listed) => listed.length - 1,
  }),
  onCard({
    name: 'a meter’s details',
    call: /^PATCH \/meters/,
    opener: ['Details'],
    fields: { Location: 'Kitchen' },
    edit: ['Location', 'Bathroom'],
    storedText: 'Kitchen',
    countStored: (_meter, listed) => listed.filter(({ location }) => location === 'Kitchen').length,
  }),
  onCard({
    name: 'a correction',
    call: /^POST \/meters\/.*\/corrections/,
    opener: ['Correct'],
    fields: { 'Right value': '125', Reason: 'By the photo' },
    edit: ['Right value', '126'],
    storedText: '125',
    countStored: entriesOf,
  }),
  onCard({
    name: 'a replacement',
    call: /^POST \/meters\/.*\/replacements/,
    opener: ['Replace'],
    fields: { [FINAL]: '125', 'New meter’s first value': '0', 'New meter’s serial number': '0088' },
    edit: [FINAL, '126'],
    storedText: '125 → 0',
    countStored: entriesOf,
  }),
  onCard({
    name: 'a mended replacement',
    call: /^POST \/replacements/,
    before: (meter) => meter.replace('152', '0'),
    opener: ['History', 'Correct the replacement'],
    fields: { [FINAL]: '125' },
    edit: [FINAL, '126'],
    storedText: '125 → 0',
    countStored: async (meter) => (await entriesOf(meter)) - 1,
  }),
];
