import { groupBy } from '@ras/rules/lists';
import { formatShort, parseReading } from '@ras/rules/reading';
import { printHtml } from '../device/sharing';
import { decimalMark, formatMonth } from '../format';
import { getJson } from '../http';
import i18n from '../i18n';
import { markup, printablePage } from '../print';

const t = (key, values) => i18n.t(key, { ns: 'metersStaff', ...values });

const COLUMNS = ['apartment', 'type', 'serial', 'location', 'previous', 'current'];
// An entrance starts a page, so that each can go to another person.
const STYLE = `
  body { font-size: 10pt; overflow-wrap: normal; }
  section + section { break-before: page; }
  h1 { font-size: 14pt; }
  th:last-child { width: 22%; }
`;

const cell = (meter, name) =>
  name === 'previous' ? formatShort(parseReading(meter.previous), decimalMark()) : meter[name];

const section = (title, [entrance, meters]) => markup`<section>
  <h1>${title}${entrance !== null && ` · ${t('entrance', { number: entrance })}`}</h1>
  <table>
    <thead><tr>${COLUMNS.map((name) => markup`<th>${t(`round.columns.${name}`)}</th>`)}</tr></thead>
    <tbody>${meters.map((meter) => markup`<tr>${COLUMNS.map((name) => markup`<td>${cell(meter, name)}</td>`)}</tr>`)}</tbody>
  </table>
</section>`;

export async function printRoundSheet(period) {
  const { meters } = await getJson('/readings/round', { period, language: i18n.language });
  const title = t('round.title', { month: formatMonth(period) });
  const sections = [...groupBy(meters, 'entrance')].map((entrance) => section(title, entrance));
  await printHtml(printablePage({ title, style: STYLE, body: markup`${sections}` }));
}
