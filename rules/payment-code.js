import { premisesOf } from './apartment.js';
import { BANK_LIMITS } from './bank.js';

const WORDS = {
  ru: { bill: 'Оплата ЖКУ за', apartment: 'кв.', account: 'л/с' },
  en: { bill: 'Bill for', apartment: 'apartment', account: 'account' },
};

export const billTitle = (month, language = 'ru') =>
  `${WORDS[language].bill} ${month.slice(5, 7)}.${month.slice(0, 4)}`;

/** What a payment is for, as the bank's statement shows it. Only the title is ever cut, since the rest finds the payer. */
export function paymentPurpose(title, { number, accountNo }, { language = 'ru', longest } = {}) {
  const words = WORDS[language];
  const premises = premisesOf(number).kind === 'apartment' ? `${words.apartment} ${number}` : number;
  const payer = `, ${premises}${accountNo ? `, ${words.account} ${accountNo}` : ''}`;
  const room = (longest ?? BANK_LIMITS.purpose) - payer.length;
  if (title.length <= room) return title + payer;
  return `${title.slice(0, room - 1).replace(/[\ud800-\udbff]$/, '')}…${payer}`;
}

/** The text of a bill's QR code, by GOST R 56042. */
export function paymentCode(bank, apartment, { month, restKop }) {
  const fields = {
    Name: bank.name,
    PersonalAcc: bank.account,
    BankName: bank.bankName,
    BIC: bank.bic,
    CorrespAcc: bank.corrAccount,
    PayeeINN: bank.inn,
    KPP: bank.kpp,
    Sum: String(restKop),
    Purpose: paymentPurpose(billTitle(month), apartment),
    PersAcc: apartment.accountNo,
    PaymPeriod: month.slice(5, 7) + month.slice(0, 4),
  };
  const pairs = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${value.replace(/\|/g, '/')}`);
  return ['ST00012', ...pairs].join('|');
}
