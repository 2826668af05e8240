// The English words of imports, which the server and the app share. The app's Russian ones have the same keys.

const SAVE_AS = 'In Excel choose File → Save As, and the type XLSX.';
const CELL = '{{column}} “{{value}}”';
const BILL = '{{apartment}} · {{month}}';
const METER = '{{apartment}}, {{meter}}';
const CHANGE = `${BILL}: issued for {{stored}}, and differs in the file, with {{total}}.`;
const DATE_HINT = 'Write it like 20.12.2026.';
const AMOUNT_HINT = 'Write one number, in digits.';

export const ROLE_NAMES = {
  apartment: 'Apartment',
  premisesKind: 'Kind of premises',
  account: 'Account',
  address: 'Address',
  house: 'House',
  entrance: 'Entrance',
  area: 'Area',
  phone: 'Phone',
  name: 'Name',
  kind: 'Owner or tenant',
  meter: 'Kind of meter',
  meterTariff: 'Meter’s tariff',
  serial: 'Serial number',
  value: 'Reading',
  previous: 'Previous reading',
  date: 'Date',
  location: 'Meter’s place',
  verifyBy: 'Verify by',
  month: 'Month',
  year: 'Year',
  category: 'Service',
  label: 'Line’s name',
  amount: 'Charge',
  benefit: 'Benefit, subtracted',
  total: 'Total charged',
  debt: 'Debt brought forward',
  credit: 'Credit brought forward',
  paid: 'Paid in the month',
  due: 'Due, with the debt',
  dueCredit: 'Credit at the end',
  volume: 'Volume',
  unit: 'Unit',
  tariff: 'Tariff',
  dueDate: 'Due date',
  payment: 'Amount paid',
  operation: 'Operation number',
  skip: 'Not read',
};

export const HINTS = {
  apartment: 'Write one number, like 12, 12а or м/м 3.',
  premisesKind: 'Use apartment, parking, storeroom or office.',
  month: 'Write it like 12.2026.',
  category: 'Write the service’s name.',
  amount: AMOUNT_HINT,
  total: AMOUNT_HINT,
  payment: AMOUNT_HINT,
  dueDate: DATE_HINT,
  entrance: 'Write its number, like 2.',
  area: 'Write square metres, like 54.3.',
  phone: 'Write a whole Russian number, like +7 912 345-67-89.',
  meter: 'Use cold water, hot water, electricity, heating or gas.',
  meterTariff: 'Use T1, T2 or T3.',
  value: 'Write a number with at most three decimals, like 120.5.',
  date: DATE_HINT,
  verifyBy: DATE_HINT,
};

export const MESSAGES = {
  // The whole file is refused.
  file_too_large: 'The file is over {{limit}} MB. Split it into smaller files.',
  not_a_table: `This is neither a CSV file nor an XLSX workbook. ${SAVE_AS}`,
  old_workbook: `An XLS workbook can’t be read, nor one with a password. ${SAVE_AS}`,
  damaged_workbook: `The workbook is damaged. Open it and save it again. ${SAVE_AS}`,
  unpacks_too_large: 'The workbook unpacks to over {{limit}} MB. Copy the table alone into a new workbook.',
  too_complex: 'The file takes too much time or memory to read. Split it into smaller files.',
  no_rows: 'The file has no rows to import. Check that it holds the table.',
  no_values: 'The file has no readings. Fill in the column of current values.',
  no_table: 'No table was found. Start it with a row of headings, as in the example file.',
  second_table: 'A table with other headings starts here. Save each table as its own file or sheet.',
  broken_quotes: 'A quotation mark opens a cell and is not closed at its end. Remove or close it.',
  in_thousands: '“{{value}}” is in thousands. Give the amounts in rubles.',

  // Questions.
  ask_sheet: 'Which sheet should be imported?',
  ask_column: 'What does the column “{{heading}}” hold?',
  ask_benefit: 'Is “{{heading}}” subtracted from the charge?',
  ask_benefit_rows: 'Is “{{value}}” subtracted from the bill?',
  missing_columns: 'These columns were not found: {{columns}}. Point them out, or add them to the file.',
  ask_house: 'The file names several houses. Which is ours?',
  ask_unit: 'Are the amounts in rubles or in kopecks?',
  ask_month: 'Which month is this file for?',
  ask_future: '{{month}} has not come yet. Is that month right?',

  // A row or a cell is left out.
  missing_value: 'The cell “{{column}}” is empty. Fill it in.',
  invalid_value: `${CELL} can’t be read. {{hint}}`,
  formula_error: `${CELL} is a formula with no result. Open the file in Excel, mend the cell and save it.`,
  exponent: `${CELL} was shortened by the spreadsheet. Format the column as text and enter it in full.`,
  ambiguous_date: `${CELL} may have the day or the month first. Write it with dots, day first.`,
  ambiguous_amount: `${CELL} may hold thousands or decimals. Write it with no thousands separator.`,
  ambiguous_reading: `${CELL} may hold thousands or decimals. Write {{whole}} or {{decimal}}.`,
  future_date: `${CELL} has not come yet. Check the date.`,
  too_large: `${CELL} is over the limit of {{limit}}. Check the cell.`,
  too_long: `${CELL} is over the limit of {{limit}} characters. Shorten it.`,
  other_unit: `${CELL} is not in the unit of the other amounts. Write all in rubles, or all in kopecks.`,
  split_number: `${CELL} is cut in two by its comma. Put it in quotes, or separate cells with semicolons.`,
  too_many_cells: '“{{value}}” lies past the last column. Remove it, or put the text in quotes.',
  other_separator: '“{{value}}” is one cell. Separate its values as the other rows do.',
  conflicting_values:
    '{{column}} of “{{value}}” differs from line {{otherLine}}. Keep the right one in both.',
  month_ahead: '{{month}} has not come yet, so the row is left out.',
  unknown_apartment: '{{apartment}} is not in the register. Check the number, or import the register first.',
  unknown_account: 'No apartment has the account “{{value}}”. Check it, or import the register first.',
  shared_account: 'Several apartments have the account “{{value}}”. Add a column with the apartment.',
  closed_account:
    '{{apartment}}: “{{value}}” is the former owner’s account, closed from {{month}}, so the row is left out. The buyer’s charges need the new account.',
  account_mismatch: '{{apartment}} does not have the account “{{value}}”. Check both cells.',

  other_premises: `{{apartment}}: ${CELL} differs from line {{otherLine}}, so the row is left out. For other premises write their kind, like м/м 3.`,
  under_bad_row: 'The row belongs with line {{otherLine}}, which is left out. Mend that line.',
  unknown_status: 'The status “{{value}}” is not known, so a new phone is linked as a tenant’s.',
  maybe_former:
    '“{{value}}” may mean that someone has left, so this row’s phones are not linked. If they still live here, link them on the apartment’s page.',
  repeated_account: 'The account “{{value}}” is left out: {{apartment}} has it.',
  repeated_serial: 'The meter “{{value}}” is left out: another meter has that serial number.',
  two_values: '{{apartment}}: line {{otherLine}} gives this meter another reading, so the meter is left out.',
  too_many_meters: 'A file may give an apartment at most {{limit}} meters.',
  too_many_phones: 'A file may give an apartment at most {{limit}} phones.',
  meter_retired: `${METER}: this meter was taken out of use, and stays so.`,

  too_many_lines: 'A bill may have at most {{limit}} lines.',
  repeated_premises:
    '{{apartment}} also stands on line {{otherLine}}, so its bill is left out. Keep one row.',
  wrong_total: `${BILL}: the total is {{stated}}, but the charges (lines {{lines}}) add up to {{sum}}.`,
  wrong_due: `${BILL}: {{stated}} is due, but the debt and the charges, less payments, make {{sum}}.`,
  bill_held_back: `${BILL}: the bill is held back, since line {{otherLine}} may belong to it. Mend that line.`,
  bill_paid: `${CHANGE} It is paid, so it stays. Put the difference on the next bill.`,
  payment_pending: `${CHANGE} A payment is under way, so it stays. Try again in 15 minutes.`,

  unknown_meter: `${METER}: there is no such meter. Check the serial number, or add the meter first.`,
  ambiguous_meter: `${METER}: several meters fit. Give the serial number or the tariff.`,
  repeated_meter: `${METER}: the file has a second reading for this meter. Keep one.`,
  meter_replaced: `${METER}: this serial number is of a meter that was replaced.`,
  before_start: `${METER}: the meter was not yet in use in {{month}}.`,
  period_ahead: `${METER}: readings for {{month}} are not taken yet.`,
  below_last: `${METER}: {{reading}} is below the last reading, {{previous}}.`,
  above_limit: `${METER}: {{reading}} is too far above the last reading, {{previous}}.`,
  above_next: `${METER}: {{reading}} is above a later reading, {{next}}.`,

  undone_payment: 'The payment is marked “{{value}}”, so it is left out.',
  not_a_payment: 'The amount “{{value}}” is not above zero, so it is left out.',
  unmatched_payment:
    'No one apartment has the account “{{value}}”. The payment of {{total}} waits to be assigned.',

  // Changes, which wait for the manager's word.
  bill_changed: `${BILL}: was {{stored}}, now {{total}}.`,
  detail_changed: '{{apartment}}, {{column}}: was {{from}}, now {{to}}.',
  person_changed: '{{apartment}}, {{phone}}: was {{from}}, now {{to}}.',
  meter_changed: `${METER}, {{column}}: was {{from}}, now {{to}}.`,
  phone_gone: '{{apartment}}: the file no longer has {{phone}}.',
  reading_changed: `${METER}: was {{current}}, now {{reading}}.`,

  // Stored or not, these deserve a look.
  maybe_other_premises:
    '{{apartment}} may be other premises in this file. Its phones and meters wait until the changes are confirmed.',
  maybe_sold:
    '{{apartment}} has another owner’s phone in this file. If it was sold, record the change of owner on its page, or the buyer will see the seller’s bills.',
  phone_unlinked: '{{apartment}}: {{phone}} was unlinked, and stays so.',
  meter_has_readings: `${METER}: the meter has readings, so it is not changed to match the file.`,
  odd_reading: `${METER}: {{reading}} after {{previous}} looks unusual.`,
  mistyped_reading: `${METER}: {{reading}} after {{previous}} may be a slip for {{suggestion}}.`,
  swapped_readings: `${METER}: {{reading}} after {{previous}} may be another meter’s reading.`,
  unchanged_reading: `${METER}: the reading is still {{reading}}.`,

  // Warnings about the whole file.
  amounts_look_small:
    'A typical bill comes to {{typical}}, which looks a hundred times too small. The amounts may be rubles.',
  amounts_look_large:
    'A typical bill comes to {{typical}}, which looks a hundred times too large. The amounts may be kopecks.',
  repeated_lines:
    'Bills that hold the same line twice: {{count}}. The first: {{apartment}}. Both lines are charged.',
  total_differs: 'The last row gives a total of {{stated}}, but the rows that were read add up to {{sum}}.',
  paid_alone:
    'The file states no debt, so what it says was paid is not counted. Import the bank’s payments for that.',
  odd_numbers: 'Unusual numbers: {{count}}. The first: “{{value}}”. Each becomes an apartment of its own.',
  unread_periods:
    'Payments whose month is unreadable: {{count}}. The first: “{{value}}”. They go to the oldest unpaid bill.',
  other_houses: 'Only “{{value}}” is read. Rows of other houses: {{count}}.',
  control_differs:
    'The bank counts {{count}} payments of {{stated}} in all, but {{found}} of {{sum}} were read.',
};
