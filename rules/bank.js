/** The longest text that a payment code (GOST R 56042) takes in each field. */
export const BANK_LIMITS = { name: 160, bankName: 45, purpose: 210 };
export const BANK_FIELDS = ['name', 'inn', 'kpp', 'account', 'bankName', 'bic', 'corrAccount'];

const INN_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];
const ACCOUNT_WEIGHTS = [7, 1, 3];

function innDigitFits(inn, at) {
  const sum = INN_WEIGHTS.slice(-at).reduce((total, weight, place) => total + weight * inn[place], 0);
  return (sum % 11) % 10 === Number(inn[at]);
}

const innFits = (inn) => (inn.length === 10 ? [9] : [10, 11]).every((at) => innDigitFits(inn, at));

const accountFits = (key, account) =>
  [...(key + account)].reduce((sum, digit, place) => sum + digit * ACCOUNT_WEIGHTS[place % 3], 0) % 10 === 0;

function textProblem(text, longest) {
  if (!text) return 'required';
  if (text.includes('|')) return 'bar';
  return text.length > longest ? 'too_long' : null;
}

function digitsProblem(text, form, fits = () => true) {
  if (!form.test(text)) return 'digits';
  return fits(text) ? null : 'check_digit';
}

/** Details as they are stored: numbers lose the spaces that they were pasted with. */
export const tidyBank = (bank) =>
  Object.fromEntries(
    BANK_FIELDS.map((field) => [
      field,
      (bank[field] ?? '').replace(/\s+/g, field in BANK_LIMITS ? ' ' : '').trim(),
    ]),
  );

/** By field of tidy details: `required`, `too_long`, `bar`, `digits` or `check_digit`. Empty when all is well. */
export function bankProblems({ name, inn, kpp, account, bankName, bic, corrAccount }) {
  const bicProblem = digitsProblem(bic, /^\d{9}$/);
  const accountProblem = (text, key) =>
    digitsProblem(text, /^\d{20}$/, () => Boolean(bicProblem) || accountFits(key, text));
  const problems = {
    name: textProblem(name, BANK_LIMITS.name),
    inn: digitsProblem(inn, /^(?!00)(\d{10}|\d{12})$/, innFits),
    kpp: digitsProblem(kpp, /^(\d{4}[\dA-Z]{2}\d{3})?$/),
    account: accountProblem(account, bic.slice(-3)),
    bankName: textProblem(bankName, BANK_LIMITS.bankName),
    bic: bicProblem,
    corrAccount: accountProblem(corrAccount, `0${bic.slice(4, 6)}`),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
