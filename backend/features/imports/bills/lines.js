import { LIMITS } from '@ras/rules/limits';
import { memoize } from '@ras/rules/support/memoize';
import { DASH } from '../../../platform/tables/cells.js';
import { wordsOf } from '../../../platform/tables/words.js';
import { isNumber, readText, textIn, unreadable } from '../cells.js';
import { MEASURE } from '../table/vocabulary.js';
import { balanceRoleOf, figureRoleOf, namesOnlyAFigure, withoutUnit } from './headings.js';
import { categoryOf, labelOf } from './services.js';

const LONGEST_UNIT = 20;

// Volume and tariff only explain a line, so one that can't be read is left out.
function decimalIn(text) {
  const number = /^-?\d{1,9}(?:[.,]\d+)?(?= ?[\p{L}₽]|$)/u.exec(text.replace(/(?<=\d) (?=\d)/g, ''))?.[0];
  return number?.replace(',', '.').replace(/(\.\d{6})\d+$/, '$1');
}

/** A row in the column of services may state a balance or a benefit in place of a charge. */
function roleOfRow(name) {
  const words = wordsOf(name);
  const role = balanceRoleOf(words) ?? figureRoleOf(words);
  if (/к оплате/.test(words) && namesOnlyAFigure(words)) return 'payable';
  // "Оплата за домофон" is what is charged for it.
  if (role === 'paid' && /^оплата /.test(words) && categoryOf(words)) return 'amount';
  return ['debt', 'credit', 'due', 'dueCredit', 'paid', 'benefit'].includes(role) ? role : 'amount';
}

/** Makes the reading of a row's charges. It gives `{ lines }`, or `{ role, kopecks }` for a row that states a balance. */
export function lineReader(table, amounts, session) {
  const [service, label] = ['category', 'label'].map(table.column);
  const charges = table.columns.filter(({ role }) => role === 'amount' || role === 'benefit');
  const main = service && (charges.find(({ role, name }) => role === 'amount' && !name) ?? charges[0]);
  const [categoryFor, roleFor] = [categoryOf, roleOfRow].map((read) => memoize(read));
  const explaining = memoize((charge) => {
    const belongs = ({ subject }) => (service ? charge === main : (subject ?? '') === (charge.subject ?? ''));
    return ['volume', 'unit', 'tariff'].map((role) => table.columnsOf(role).find(belongs));
  });

  function detailsOf(row, charge) {
    const [volumeColumn, unitColumn, tariffColumn] = explaining(charge);
    if (!volumeColumn && !tariffColumn) return null;
    const volume = decimalIn(textIn(row, volumeColumn));
    const inHeading =
      MEASURE.test(wordsOf(volumeColumn?.heading ?? '')) && /[^,(]+(?=\)?$)/.exec(volumeColumn.heading)[0];
    const unit = (textIn(row, unitColumn) || inHeading || '').trim().slice(0, LONGEST_UNIT);
    return { volume, unit: (volume && unit) || undefined, tariff: decimalIn(textIn(row, tariffColumn)) };
  }

  function namesOf(row, charge) {
    const ownName = charge.name || withoutUnit(charge.heading);
    if (!service) {
      const name = charge.name || (categoryFor(row.section.title ?? '') ? row.section.title : ownName);
      return { category: categoryFor(name) ?? 'other', label: labelOf(name).slice(0, LIMITS.name) };
    }
    const name = readText('category', textIn(row, service), LIMITS.name);
    if (!name || isNumber(name)) throw unreadable('category', name);
    const lineName = readText('label', textIn(row, label), LIMITS.name) || labelOf(name);
    const whole = charge === main ? lineName : `${lineName || name}: ${ownName}`.slice(0, LIMITS.name);
    return { category: categoryFor(name) ?? 'other', label: whole };
  }

  let isBenefitAsked = false;
  function signOf(row, charge, kopecks, rowRole) {
    if (charge.role === 'benefit') return -Math.sign(kopecks);
    if (rowRole !== 'benefit' || kopecks <= 0) return 1;
    const { benefit } = session.answers;
    if (!benefit && !isBenefitAsked)
      session.ask('ask_benefit_rows', { line: row.line, value: textIn(row, service) });
    isBenefitAsked = true;
    session.layout.benefit = benefit;
    return { subtract: -1, skip: 0, add: 1 }[benefit] ?? 0;
  }

  return (row) => {
    const role = service ? roleFor(textIn(row, service)) : 'amount';
    if (role !== 'amount' && role !== 'benefit') return { role, lines: [], ...amounts.read(row, main) };

    const lines = [];
    for (const charge of charges) {
      const amount = amounts.read(row, charge);
      if (!amount || (amount.kopecks === 0 && charge !== main)) continue;
      const sign = signOf(row, charge, amount.kopecks, role);
      if (sign === 0) continue;
      const { category, label: name } = namesOf(row, charge);
      const line = { line: row.line, category, label: name, amountKop: sign * amount.kopecks };
      lines.push(Object.assign(line, detailsOf(row, charge), amount.isRounded && { isRounded: true }));
    }
    const isLeftEmpty = main && !textIn(row, main) && row.cells[main.index] !== DASH;
    return { lines, isLeftEmpty: isLeftEmpty && lines.length === 0 };
  };
}
