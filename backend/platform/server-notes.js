// What the server remembers about itself, for its next start, other instances and `ras status`.

export async function readNote(db, name) {
  const row = await db.selectFrom('serverNotes').select('value').where('name', '=', name).executeTakeFirst();
  return row ? JSON.parse(row.value) : null;
}

export function writeNote(tx, name, note) {
  const value = JSON.stringify(note);
  return tx
    .insertInto('serverNotes')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
