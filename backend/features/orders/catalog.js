import { randomUUID } from 'node:crypto';
import { foldText } from '@ras/rules/text';
import { findRow } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { string, whole } from '../../platform/http/answers.js';
import { flag, object } from '../../platform/http/schemas.js';
import { selectPage } from '../../platform/paging.js';
import { notFound } from '../../platform/refusal.js';
import { refuseIfMovedOn, versionOf } from '../../platform/versions.js';

const SORTED_LETTERS = 60;

export const catalogItem = object({
  id: string,
  title: string,
  priceKop: whole,
  active: flag,
  version: string,
});

export function presentItem({ id, title, priceKop, active }) {
  return { id, title, priceKop, active: Boolean(active), version: versionOf(title, priceKop, active) };
}

export async function listCatalog(db, query, { withHidden }) {
  const all = db.selectFrom('catalogItems').selectAll();
  const shown = withHidden ? all : all.where('active', '=', 1);
  const { items, next } = await selectPage(shown, query, { sortKey: 'string', id: 'string' });
  return { items: items.map(presentItem), next };
}

async function saveItem(tx, { id, title, priceKop, active }) {
  const sortKey = [...foldText(title)].slice(0, SORTED_LETTERS).join('');
  const fields = { title: title.trim(), sortKey, priceKop, active: Number(active) };
  await tx
    .insertInto('catalogItems')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  await publish(tx, to.members, 'catalog.changed');
  return presentItem({ id, ...fields });
}

export const addCatalogItem = (tx, fields) => saveItem(tx, { active: true, ...fields, id: randomUUID() });

export async function changeCatalogItem(tx, id, { version, ...changes }) {
  const item = await findRow(tx, 'catalogItems', id);
  if (!item) throw notFound();
  refuseIfMovedOn(version, presentItem(item).version);
  return saveItem(tx, { ...item, ...changes });
}
