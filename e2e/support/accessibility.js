import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical fault that axe-core finds on the page as it is now. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // A fade that is still running would read as low contrast, so the page gets time to settle.
  await expect(async () => {
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(faults).toEqual([]);
  }).toPass({ timeout: 15_000 });
}
