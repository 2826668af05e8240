/** What the manager answered about earlier files of this kind, by the key of their headings. */
export async function rememberedAnswers(db, kind) {
  const rows = await db.selectFrom('importAnswers').selectAll().where('kind', '=', kind).execute();
  return Object.fromEntries(rows.map(({ headings, answers }) => [headings, JSON.parse(answers)]));
}

export function remember(tx, kind, { headings, answers }) {
  const row = { kind, headings, answers: JSON.stringify(answers) };
  return tx
    .insertInto('importAnswers')
    .values(row)
    .onConflict((conflict) => conflict.columns(['kind', 'headings']).doUpdateSet(row))
    .execute();
}
