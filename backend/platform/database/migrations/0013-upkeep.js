import { primaryKey, required } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('serverNotes')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
}
