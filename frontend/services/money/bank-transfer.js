import { BANK_FIELDS } from '@ras/rules/bank';
import { formatAmount } from '@ras/rules/money';
import { billTitle, paymentCode, paymentPurpose } from '@ras/rules/payment-code';
import { printHtml, saveFile } from '../device/sharing';
import { formatDate, formatMoney, formatMonth } from '../format';
import i18n from '../i18n';
import { markup, printablePage, trusted } from '../print';
import { qrSvg } from '../qr';
import { qrPicture } from '../qr/picture';
import { balanceRows, lineDetails, lineName } from './words';

// A transfer is `{ bank, apartment, bill }`. All of it is on the phone, so none of this needs a connection.

const t = (key, options) => i18n.t(key, { ns: 'money', ...options });

export const codeOf = ({ bank, apartment, bill }) => paymentCode(bank, apartment, bill);

/** What a bank's form asks for, as `{ label, value }`. */
export function detailsOf({ bank, apartment, bill }) {
  const values = {
    ...Object.fromEntries(BANK_FIELDS.map((field) => [field, bank[field]])),
    accountNo: apartment.accountNo,
    purpose: paymentPurpose(billTitle(bill.month), apartment),
    sum: formatAmount(bill.restKop, 'ru').replace(/\s/g, ''),
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([field, value]) => ({ label: t(`bank.fields.${field}`), value }));
}

export const saveCodePicture = (transfer) =>
  saveFile({
    name: `qr-${transfer.bill.month.slice(0, 7)}.png`,
    mimeType: 'image/png',
    content: qrPicture(codeOf(transfer)),
  });

const RECEIPT_STYLE = `
  header { display: flex; gap: 6mm; align-items: flex-start; margin-bottom: 6mm; }
  figure { flex: none; width: 55mm; margin: 0; }
  .sum { text-align: right; white-space: nowrap; }
`;

export function printReceipt(transfer) {
  const { apartment, bill } = transfer;
  const title = `${t('bank.receipt')}: ${formatMonth(bill.month)}`;
  const detail = ({ label, value }) => markup`<tr><td>${label}</td><th>${value}</th></tr>`;
  const charge = (label, amountKop, details) =>
    markup`<tr><td>${label}</td><td>${details}</td><td class="sum">${formatMoney(amountKop)}</td></tr>`;
  const body = markup`<h1>${title}</h1>
<p>${t('apartment', { number: apartment.number })}. ${t('dueBy', { date: formatDate(bill.dueDate, { year: true }) })}</p>
<header><table>${detailsOf(transfer).map(detail)}</table><figure>${trusted(qrSvg(codeOf(transfer)))}</figure></header>
<table>
${bill.lines.map((line) => charge(lineName(line), line.amountKop, lineDetails(line)))}
${charge(t('total'), bill.totalKop)}
${balanceRows(bill).map((row) => charge(...row))}
<tr><th colspan="2">${t('toPay')}</th><th class="sum">${formatMoney(bill.restKop)}</th></tr>
</table>`;
  return printHtml(printablePage({ title, style: RECEIPT_STYLE, body }));
}
