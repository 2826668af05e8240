import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMonths } from '@ras/rules/calendar';
import { formatReading, parseUse } from '@ras/rules/reading';
import fc from 'fast-check';
import { JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';

const START = 120_500;
const step = fc.record({
  action: fc.constantFrom('read', 'read', 'mistype', 'correct', 'replace'),
  flow: fc.nat(9000),
});
const month = fc.record({ open: fc.array(step, { maxLength: 4 }), closed: fc.array(step, { maxLength: 2 }) });

/** Acts out one thing that can happen to a real dial. `home` holds what the dial shows and all that has flowed. */
async function act(meter, home, { action, flow }, { period, isOpen }) {
  home.dial += flow;
  home.flowed += flow;
  const shown = formatReading(home.dial);
  if (action === 'replace') {
    home.dial = flow % 500;
    return meter.replace(shown, formatReading(home.dial), { serial: randomUUID() });
  }
  if (action === 'correct') return meter.correct(shown);
  if (isOpen) {
    if (action === 'mistype') await meter.send(formatReading(home.dial + 700_000));
    return meter.send(shown);
  }
  const { reading } = await meter.refused('422 window_closed', shown, { period });
  // After a replacement the dial on the wall belongs to the next period, so staff leave that reading alone.
  if ((await meter.listed()).last.period > period) return undefined;
  return meter.correct(shown, { readingId: reading.id });
}

test('whatever is sent, corrected and replaced, the months add up to all that has flowed', async (t) => {
  const { addMeter, manager } = await startWithMeter(t);
  await fc.assert(
    fc.asyncProperty(fc.array(month, { maxLength: 4 }), async (months) => {
      goTo('2027-01-20');
      const meter = await addMeter();
      const home = { dial: START, flowed: 0 };
      for (const [index, { open, closed }] of months.entries()) {
        const period = addMonths(JANUARY, index);
        goTo(period.replace(/01$/, '20'));
        for (const one of open) await act(meter, home, one, { period, isOpen: true });
        goTo(period.replace(/01$/, '27'));
        for (const one of closed) await act(meter, home, one, { period, isOpen: false });
      }
      goTo('2027-06-20');
      await meter.send(formatReading(home.dial));

      const uses = (await manager.get(`${meter.path}/history`)).months.map(({ use }) => parseUse(use ?? '0'));
      assert.ok(uses.every((use) => use >= 0));
      assert.equal(
        uses.reduce((sum, use) => sum + use),
        home.flowed,
      );
    }),
    { seed: 4, numRuns: 25 },
  );
});
