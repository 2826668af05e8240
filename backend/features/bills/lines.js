/** Gives the bills with their `lines`, in the order of the imported file. */
export async function withLines(db, bills) {
  if (bills.length === 0) return [];
  const linesOf = new Map(bills.map((bill) => [bill.id, []]));
  const rows = await db
    .selectFrom('billLines')
    .selectAll()
    .where('billId', 'in', [...linesOf.keys()])
    .orderBy('billId')
    .orderBy('position')
    .execute();
  for (const { billId, category, label, amountKop } of rows) {
    linesOf.get(billId).push({ category, label, amountKop });
  }
  return bills.map((bill) => ({ ...bill, lines: linesOf.get(bill.id) }));
}

export const lineRows = (bills) =>
  bills.flatMap(({ id: billId, lines }) =>
    lines.map(({ category, label, amountKop }, position) => ({
      billId,
      position,
      category,
      label,
      amountKop,
    })),
  );
