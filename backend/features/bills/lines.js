import { groupBy } from '@ras/rules/lists';
import { labelKey } from '@ras/rules/service-names';

export const lineOf = ({ category, label, amountKop, volume, unit, tariff, part }) => ({
  category,
  label: label ?? '',
  amountKop,
  volume: volume ?? null,
  unit: unit ?? null,
  tariff: tariff ?? null,
  part: part ?? 0,
});

/** Gives the bills with their `lines`, in the order of the imported file. */
export async function withLines(db, bills) {
  if (bills.length === 0) return [];

  const rows = await db
    .selectFrom('billLines')
    .selectAll()
    .where(
      'billId',
      'in',
      bills.map((bill) => bill.id),
    )
    .orderBy('billId')
    .orderBy('position')
    .execute();
  const byBill = groupBy(rows, 'billId');
  return bills.map((bill) => ({ ...bill, lines: (byBill.get(bill.id) ?? []).map(lineOf) }));
}

export const lineRows = (bills) =>
  bills.flatMap(({ id: billId, lines }) =>
    lines.map((line, position) => ({ billId, position, ...lineOf(line) })),
  );

// The key is worked out once a line, since pairing compares each line with many.
const keyed = (line) => ({ ...line, key: labelKey(line) });

const isSameService = (stored, line) =>
  line.key ? stored.key === line.key : stored.category === line.category;

// What a file leaves out makes no difference.
const isSameCharge = (stored, line) =>
  stored.amountKop === line.amountKop &&
  ['volume', 'unit', 'tariff'].every((field) => line[field] === null || line[field] === stored[field]);

const PAIRINGS = [
  (stored, line) => stored.key === line.key && isSameService(stored, line) && isSameCharge(stored, line),
  (stored, line) => isSameService(stored, line) && isSameCharge(stored, line),
  isSameService,
];

/** What putting `newLines` in place of `storedLines` would change, in whatever order either stands. */
export function lineChanges(storedLines, newLines) {
  const lines = newLines.map(keyed);
  const unpaired = new Set(storedLines.map(keyed));
  const pairs = new Map();
  for (const fits of PAIRINGS) {
    for (const line of lines.filter((one) => !pairs.has(one))) {
      const stored = [...unpaired].find((one) => fits(one, line));
      if (unpaired.delete(stored)) pairs.set(line, stored);
    }
  }
  const change = ({ category, label }, from, to) => ({
    category,
    label,
    fromKop: from?.amountKop ?? null,
    toKop: to?.amountKop ?? null,
  });
  return [
    ...lines
      .filter((line) => !pairs.has(line) || !isSameCharge(pairs.get(line), line))
      .map((line) => change(line, pairs.get(line), line)),
    ...[...unpaired].map((stored) => change(stored, stored, null)),
  ];
}
