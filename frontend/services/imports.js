import { MINUTE_MS } from '@ras/rules/durations';
import { messageDetails } from '@ras/rules/import-details';
import { columnsQuery } from '@ras/rules/imports';
import { LIMITS } from '@ras/rules/limits';
import { kindName } from '@ras/rules/meter';
import { formatPhone } from '@ras/rules/phone';
import { saveFile } from './device/sharing';
import { decimalMark, formatDate, formatMoney, formatMonth, today } from './format';
import { postFile, RequestError } from './http';
import i18n from './i18n';

const TIMEOUT_MS = 10 * MINUTE_MS;
// Without it Excel opens Russian text in the wrong encoding.
const BYTE_ORDER_MARK = '\ufeff';

const t = (key, options) => i18n.t(key, { ns: 'imports', ...options });

/** Imports whose files are listed by name, and can be taken back. */
export const isRevocable = (kind) => kind === 'bills' || kind === 'payments';

/** Sends a picked file with the manager's answers, which are the route's query. */
export async function sendImport(kind, { name, size, file }, { columns, ...answers }) {
  if (size > LIMITS.importBytes)
    throw new RequestError({
      status: 413,
      code: 'file_too_large',
      details: { limit: LIMITS.importBytes / 2 ** 20 },
    });
  const params = {
    ...answers,
    ...(columns && { columns: columnsQuery(columns) }),
    ...(isRevocable(kind) && { fileName: name }),
  };
  return postFile(`/imports/${kind}`, file, { params, timeout: TIMEOUT_MS });
}

export function saveExample(kind) {
  const [year, month] = today().split('-');
  const rows = t(`${kind}.example`, { returnObjects: true, month: `01.${month}.${year}` });
  return saveFile({
    name: `${kind}.csv`,
    mimeType: 'text/csv',
    content: `${BYTE_ORDER_MARK}${rows.join('\r\n')}\r\n`,
  });
}

export const roleName = (role) => t([`roles.${role}`, 'unknownValue']);
export const meterName = (type) => kindName(type, i18n.language) ?? t('unknownValue');

/** `value.cold_water` gives the role's name and the meter's. */
export function readAsName(readAs) {
  const [role, meter] = readAs.split('.');
  return meter ? `${roleName(role)}: ${meterName(meter)}` : roleName(role);
}

const decimal = (text) => text.replace('.', decimalMark());
const fullDate = (date) => formatDate(date, { year: true });
const FIELDS = {
  area: decimal,
  value: decimal,
  date: fullDate,
  verifyBy: fullDate,
  kind: (kind) => t([`residentKinds.${kind}`, 'unknownValue']),
};

const SHOWN = {
  role: roleName,
  hint: (role) => t(`hints.${role}`, { defaultValue: '' }),
  money: formatMoney,
  month: (month) => formatMonth(month),
  premises: (number) => t('apartment', { number }),
  meter: meterName,
  phone: formatPhone,
  decimal,
  field: (role, text) => FIELDS[role]?.(text) ?? `${text}`,
};

/** A problem, a question or a change in the user's language, or the server's words for one that is new. */
export const problemText = (problem) =>
  t(`problems.${problem.code}`, { replace: messageDetails(problem, SHOWN), defaultValue: problem.message });

/** What exactly changes in a bill, a line of text for each thing. */
export function billChangeTexts({ lines, dueDate, carriedKop, statedOn }) {
  const text = (name, { from, to }, show) => {
    const [was, now] = [from, to].map((value) => (value === null ? t('change.none') : show(value)));
    return t('change.fromTo', { name, was, now });
  };
  return [
    ...lines.map(({ label, category, fromKop: from, toKop: to }) =>
      text(label || t([`money:categories.${category}`, 'unknownValue']), { from, to }, formatMoney),
    ),
    dueDate && text(roleName('dueDate'), dueDate, fullDate),
    carriedKop && text(roleName('debt'), carriedKop, formatMoney),
    statedOn && text(t('statedOn'), statedOn, fullDate),
  ].filter(Boolean);
}

/** Why the file itself was refused, or null where the failure is of another kind. */
export function refusalText({ status, code, message, details }) {
  if (status !== 422 && code !== 'file_too_large') return null;
  const text = problemText({ code, message, ...details });
  return details.line ? t('atLine', { line: details.line, text }) : text;
}
