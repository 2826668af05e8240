import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import BoardLine from '@/components/meters-staff/BoardLine';
import MeterCard from '@/components/meters-staff/MeterCard';
import { queryClient } from '@/services/cache';
import i18n, { startLanguage } from '@/services/i18n';
import { accept, listedMeter } from '@/testing/meters';

jest.useFakeTimers();
beforeAll(() => startLanguage().then(() => i18n.changeLanguage('en')));

test('the board and the card draw a kind, a source and a hint that this release does not know', () => {
  const meter = listedMeter('one', '120.500', { type: 'steam', unit: 'tonne', verifyBy: null, device: {} });
  accept(meter, '125.000');
  Object.assign(meter.current, { source: 'radio', warnings: [{ code: 'magnet' }] });
  Object.assign(meter, { shownType: 'steam', suspicious: true, lastValue: '125.000' });
  render(
    <QueryClientProvider client={queryClient}>
      <BoardLine meter={meter} />
      <MeterCard meter={meter} name="Steam" actions={[]} />
    </QueryClientProvider>,
  );
  expect(screen.getByText('Other')).toBeTruthy();
  expect(screen.getByText('120.500 → 125.000 · Other')).toBeTruthy();
  expect(screen.getByText(/^January: 4\.5/)).toBeTruthy();
  expect(screen.queryByText(/steam|radio|magnet|undefined/)).toBeNull();
});

function drawLine(meter) {
  render(
    <QueryClientProvider client={queryClient}>
      <BoardLine meter={{ ...meter, shownType: meter.type }} />
    </QueryClientProvider>,
  );
}

test('a line names its device, since a filter may hide its twin, and explains a use that spans two devices', () => {
  const meter = listedMeter('one', '910.500', { location: 'Kitchen', device: { serial: 'G-2' } });
  accept(meter, '9.400');
  meter.current.use = '10.500';
  drawLine(meter);
  expect(screen.getByText(/^910\.500 → 9\.400 · meter replaced · .*Kitchen, No\.\sG-2$/)).toBeTruthy();
});

test('a late reading says when it was typed, if that was on an earlier day', () => {
  const times = { enteredAt: '2027-01-20T09:00:00Z', createdAt: '2027-01-27T09:00:00Z' };
  const late = { value: '124.000', source: 'app', warnings: [], ...times };
  drawLine(listedMeter('one', '120.500', { late, waiting: late, device: {} }));
  expect(screen.getByText(/^Typed on 20\sJanuary.*, arrived 27\sJanuary/)).toBeTruthy();
});
