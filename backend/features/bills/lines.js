import { groupBy } from '@ras/rules/lists';

const lineOf = ({ category, label, amountKop }) => ({ category, label, amountKop });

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
