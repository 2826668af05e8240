import { escapeHtml } from '@ras/rules/text';
import { formatDate, formatTime } from '../format';
import i18n from '../i18n';
import { entrancesText } from './words';

const STYLE = `
  @page { size: A4; margin: 10mm; }
  body { font: 17pt/1.4 Arial, sans-serif; margin: 8mm; overflow-wrap: anywhere; }
  p { white-space: pre-wrap; margin: 0 0 7mm; }
  header { border-bottom: 2pt solid; padding-bottom: 3mm; font-size: 14pt; font-weight: bold; }
  h1 { font-size: 34pt; line-height: 1.15; margin: 10mm 0 8mm; }
  .facts { border: 3pt solid; padding: 5mm; font-size: 21pt; font-weight: bold; }
  footer { border-top: 1pt solid; padding-top: 3mm; font-size: 12pt; break-inside: avoid; }
`;

const lines = (texts, separator = '\n') => escapeHtml(texts.filter(Boolean).join(separator));

// Paper hangs for days, so it never says "today" or "tomorrow".
const fullTime = (instant) => `${formatDate(instant, { year: true })}, ${formatTime(instant)}`;

function factsOf({ kind, service, startsAt, endsAt, restoredAt, entrances }) {
  const when =
    kind === 'outage'
      ? [
          i18n.t(`news:outage.${service}.${restoredAt ? 'restored' : 'planned'}`),
          i18n.t('newsStaff:notice.from', { time: fullTime(startsAt) }),
          i18n.t('newsStaff:notice.until', { time: fullTime(restoredAt ?? endsAt) }),
        ]
      : [startsAt && fullTime(startsAt)];
  return lines([...when, entrances && entrancesText(entrances)]);
}

/** A post as one sheet for the lobby, in large black type. */
export function lobbyNotice(post, { associationName, contactText }) {
  const facts = factsOf(post);
  const updates = post.updates.filter(({ text }) => text).map(({ at, text }) => `${fullTime(at)}: ${text}`);
  const published = formatDate(post.publishedAt ?? post.publishAt, { year: true });
  return `<!doctype html>
<html lang="${i18n.language}">
<head><meta charset="utf-8"><title>${escapeHtml(post.title)}</title><style>${STYLE}</style></head>
<body>
<header>${lines([associationName, post.urgent && i18n.t('news:urgent')], ' · ')}</header>
<h1>${escapeHtml(post.title)}</h1>
${facts && `<p class="facts">${facts}</p>`}
<p>${lines([post.body, ...updates], '\n\n')}</p>
<footer><p>${lines([contactText, published])}</p></footer>
</body>
</html>`;
}
