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
  const meter = listedMeter('one', '120.500', { type: 'steam', unit: 'tonne', verifyBy: null });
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
