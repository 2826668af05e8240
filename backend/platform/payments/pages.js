import { formatRubles } from '@ras/rules/money';
import { escapeHtml } from '@ras/rules/text';
import { oneOf } from '../http/schemas.js';

const TEXTS = {
  ru: {
    title: 'Тестовая оплата',
    warning: 'Это пробная страница. Деньги не списываются, карта не нужна.',
    confirm: 'Подтвердить оплату',
    decline: 'Отклонить оплату',
    succeeded: 'Оплата подтверждена.',
    failed: 'Оплата отклонена.',
    returnTitle: 'Вернитесь в приложение',
    returnText: 'Результат оплаты появится там. Эту страницу можно закрыть.',
  },
  en: {
    title: 'Test payment',
    warning: 'This is a test page. No money moves, and no card is needed.',
    confirm: 'Confirm payment',
    decline: 'Decline payment',
    succeeded: 'The payment is confirmed.',
    failed: 'The payment is declined.',
    returnTitle: 'Go back to the app',
    returnText: 'It shows the result of the payment. You can close this page.',
  },
};

export const languageField = { 'language?': { ...oneOf(Object.keys(TEXTS)), default: 'ru' } };

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'self'; base-uri 'none'";

const STYLE = `
  body { margin: 0; background: #f9fafb; color: #111827; font: 1.125rem/1.4 system-ui, sans-serif; }
  main { max-width: 26rem; margin: 0 auto; padding: 1.5rem; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 1.375rem; }
  .warning { padding: 0.75rem 1rem; border-radius: 12px; background: #fef3c7; }
  .amount { margin-top: 0; font-size: 2rem; font-weight: 700; }
  button { width: 100%; min-height: 52px; margin-bottom: 0.75rem; border: 2px solid #047857; border-radius: 12px;
    background: #047857; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
  button[value='failed'] { border-color: #b91c1c; background: none; color: #b91c1c; }
`;

function send(reply, { language, title, content }) {
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': POLICY, 'referrer-policy': 'no-referrer' });
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${title}</h1>${content}</main></body>
</html>`;
}

export function standInPage(reply, { description, amountKop, status }, language) {
  const texts = TEXTS[language];
  const choice = `<form method="post">
<button name="outcome" value="succeeded">${texts.confirm}</button>
<button name="outcome" value="failed">${texts.decline}</button>
</form>`;
  const content = `
<p class="warning">${texts.warning}</p>
<p>${escapeHtml(description)}</p>
<p class="amount">${formatRubles(amountKop, language)}</p>
${status === 'pending' ? choice : `<p role="status">${texts[status]} ${texts.returnTitle}.</p>`}`;
  return send(reply, { language, title: texts.title, content });
}

/** Where a provider sends the payer afterwards. Anyone can open it, so it says nothing of the outcome. */
export function returnPage(reply, language) {
  const { returnTitle, returnText } = TEXTS[language];
  return send(reply, { language, title: returnTitle, content: `<p>${returnText}</p>` });
}
