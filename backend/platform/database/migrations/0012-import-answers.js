import { required } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('importAnswers')
    .addColumn('kind', 'text', required)
    // A hash of the table's headings.
    .addColumn('headings', 'text', required)
    .addColumn('answers', 'text', required)
    .addPrimaryKeyConstraint('importAnswersKey', ['kind', 'headings'])
    .execute();
}
