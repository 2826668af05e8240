import { accountKey } from '@ras/rules/apartment';
import { foldText } from '@ras/rules/text';

const COLUMNS = { entrance: 'entrance', areaM2: 'area', accountNo: 'account' };
// No remeasuring makes an area half as large again, but a parking place of the same number does.
const OTHER_PREMISES_RATIO = 1.5;

const isEmpty = (value) => value === null || value === '';
const SAME = {
  accountNo: (one, other) => accountKey(one) === accountKey(other),
  name: (one, other) => foldText(one) === foldText(other),
};

/** Parts what a file gives into the `fills` of empty fields and what `differs` from stored ones. */
function compare(given, stored) {
  const [fills, differs] = [{}, {}];
  for (const [field, value] of Object.entries(given)) {
    if (!value) continue;
    if (isEmpty(stored[field])) fills[field] = value;
    else if (!(SAME[field] ?? Object.is)(value, stored[field])) differs[field] = value;
  }
  return { fills, differs };
}

export function planDetails(record, stored) {
  const { fills, differs } = compare(record.details, stored);
  const ratio = differs.areaM2 / stored.areaM2;
  return {
    fills,
    differs,
    mayBeOther: 'accountNo' in differs || Math.max(ratio, 1 / ratio) > OTHER_PREMISES_RATIO,
    listed: Object.entries(differs).map(([field, to]) => ({
      ...{ line: record.line, code: 'detail_changed', column: COLUMNS[field] },
      ...{ from: String(stored[field]), to: String(to) },
    })),
  };
}

/** What a record's phones would do to its premises' `links`, the ended ones among them. */
export function planLinks({ line, residents, hasAllPhones }, links, { keepPhones }) {
  const plan = { added: [], updates: [], gone: [], unlinked: [], listed: [] };
  for (const resident of residents) {
    const { phone, kind, kindIfNew = 'owner', name } = resident;
    const link = links.find((other) => other.phone === phone);
    if (!link) plan.added.push({ phone, kind: kind ?? kindIfNew, name });
    else if (!link.active) plan.unlinked.push(resident);
    if (!link?.active) continue;
    const { fills, differs } = compare({ kind, name }, link);
    plan.updates.push({ userId: link.userId, fills, differs });
    for (const [column, to] of Object.entries(differs))
      plan.listed.push({
        line: resident.line,
        code: 'person_changed',
        column,
        phone,
        from: link[column],
        to,
      });
  }
  const isOwner = ({ kind }) => kind === 'owner';
  const owners = links.filter((link) => link.active && isOwner(link));
  const isInFile = ({ phone }) => residents.some((other) => other.phone === phone);
  plan.mayBeSold = owners.length > 0 && !owners.some(isInFile) && plan.added.some(isOwner);
  if (hasAllPhones && !keepPhones) plan.gone = links.filter((link) => link.active && !isInFile(link));
  plan.listed.push(...plan.gone.map(({ phone }) => ({ line, code: 'phone_gone', phone })));
  return plan;
}
