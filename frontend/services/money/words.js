import { decimalMark } from '../format';
import i18n from '../i18n';

const t = (key, options) => i18n.t(key, { ns: 'money', ...options });
const decimal = (text) => text.replace('.', decimalMark());

export const categoryName = (category) => t([`categories.${category}`, 'unknownValue']);
export const lineName = ({ category, label }) => label || categoryName(category);
export const refundReason = (reason) => t([`refundReasons.${reason}`, 'unknownValue']);
export const carriedName = (carriedKop) => t(carriedKop < 0 ? 'carriedCredit' : 'carriedDebt');

/** `4,5 м3 × 60,00 ₽`, or as much of it as the line has. */
export function lineDetails({ volume, unit, tariff }) {
  if (!volume) return tariff ? t('tariff', { rate: decimal(tariff) }) : '';
  const amount = [decimal(volume), unit].filter(Boolean).join('\u00a0');
  return tariff ? `${amount} × ${decimal(tariff)}\u00a0₽` : amount;
}

/** The rows between a bill's total and what is left to pay, as `[label, kopecks]`. None when those are equal. */
export function balanceRows({ history, carriedKop, paidKop, restKop }) {
  if (history || (!carriedKop && (!paidKop || !restKop))) return [];
  return [
    ...(carriedKop ? [[carriedName(carriedKop), carriedKop]] : []),
    ...(paidKop ? [[t('alreadyPaid'), -paidKop]] : []),
  ];
}
