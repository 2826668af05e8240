import { MINUTE_MS } from '@ras/rules/durations';
import { LIMITS } from '@ras/rules/limits';
import { saveFile } from './device/sharing';
import { formatMoney, formatMonth, today } from './format';
import { postFile, RequestError } from './http';
import i18n from './i18n';

const TIMEOUT_MS = 10 * MINUTE_MS;
// Without it Excel opens Russian text in the wrong encoding.
const BYTE_ORDER_MARK = '\ufeff';

const t = (key, options) => i18n.t(key, { ns: 'imports', ...options });

/** Sends a picked file of `bills` or a `register`. `params` are `dryRun` and `replace`. */
export async function sendImport(kind, { size, file }, params) {
  if (size > LIMITS.importBytes)
    throw new RequestError({
      status: 413,
      code: 'file_too_large',
      details: { limit: LIMITS.importBytes / 2 ** 20 },
    });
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

function shownDetails({ column, columns, month, lines, ...details }) {
  const sums = Object.entries(details)
    .filter(([name]) => name.endsWith('Kop'))
    .map(([name, kopecks]) => [name.replace(/Kop$/, ''), formatMoney(kopecks)]);
  return {
    ...details,
    ...Object.fromEntries(sums),
    column: column && t(`columns.${column}`),
    hint: column && t(`hints.${column}`, { defaultValue: '' }),
    columns: columns?.map((name) => t(`columns.${name}`)).join(', '),
    month: month && formatMonth(month),
    lines: lines?.join(', '),
  };
}

/** A row's problem, a warning or a refusal in the user's language, or the server's words for one that is new. */
export const problemText = (problem) =>
  t(`problems.${problem.code}`, { replace: shownDetails(problem), defaultValue: problem.message });

/** Why the file itself was refused, or null where the failure is of another kind. */
export function refusalText({ status, code, message, details }) {
  if (status !== 422 && code !== 'file_too_large') return null;
  const text = problemText({ code, message, ...details });
  return details.line ? t('atLine', { line: details.line, text }) : text;
}
