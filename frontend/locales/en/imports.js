const SAVE_AS_CSV = 'In Excel choose File → Save As, and the type CSV.';
const DATE_HINT = 'Write it like 20.12.2026.';
const AMOUNT_HINT = 'Write one number, in digits.';
const BILL = 'Apartment {{apartment}} · {{month}}';
const CHANGE = `${BILL}: issued for {{stored}}, and differs in the file, with {{total}}.`;

export default {
  bills: {
    title: 'Import bills',
    intro: 'A CSV file with one row for each charge. The rows of one apartment and month make one bill.',
    required: 'Apartment, month, category, amount',
    optional: 'Bill total, label, due date',
    notes: [
      'Amounts are kopecks. For rubles, name the column “Amount, rubles”.',
      'The categories are maintenance, electricity, water, heating and other.',
      'Import the register first, so that the apartments are known.',
    ],
    example: [
      'Apartment,Month,Category,"Amount, rubles",Total,Label,Due date',
      '1,{{month}},Maintenance,3500.00,4340.50,,',
      '1,{{month}},Water,840.50,,Cold water,',
      '2,{{month}},Electricity,1109.71,1109.71,,',
    ],
    imported: 'New bills',
    unchanged: 'Already issued',
    changed: 'Changed bills',
    replaced: 'Replaced bills',
    confirm_one: 'Issue {{count}} bill',
    confirm_other: 'Issue {{count}} bills',
    done: 'The bills are issued',
    doneText: 'Residents can see them now.',
    problemsText:
      'A bill with a bad row is left out whole. Mend the file and import it again: nothing is doubled.',
  },
  register: {
    title: 'Import register',
    intro: 'A CSV file with a row of headings. Repeat an apartment for each further phone or meter.',
    required: 'Apartment',
    optional:
      'Entrance, area, account, phone, kind (owner or tenant), meter, serial, value, date, location, verify by',
    notes: [
      'A meter needs its type, serial number and last value.',
      'Importing again adds only what is new. It changes no meter value and brings back no removed phone.',
    ],
    example: [
      'Apartment,Entrance,Area,Account,Phone,Kind,Meter,Serial,Value',
      '1,1,54.3,100001,8 (900) 000-00-01,Owner,Cold water,451201,120.5',
      '1,1,54.3,100001,8 (900) 000-01-01,Tenant,Hot water,451202,64.25',
      '2,1,31,100002,8 (900) 000-00-02,Owner,Electricity,E-7731,23456',
    ],
    unchanged: 'Apartments with nothing new',
    newApartments: 'New apartments',
    newLinks: 'New phones',
    newMeters: 'New meters',
    confirm_one: 'Import {{count}} apartment',
    confirm_other: 'Import {{count}} apartments',
    done: 'The register is imported',
    doneText: 'Residents can sign in with these phones now.',
    problemsText: 'These rows are left out. Mend the file and import it again: nothing is doubled.',
  },

  guideTitle: 'What the file should hold',
  requiredColumns: 'Needed columns',
  optionalColumns: 'Optional columns',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  downloadExample: 'Download an example',
  checkFirst: 'You will see what the file holds before anything is stored.',
  offline: 'Importing needs a connection. Try again once you are online.',
  previewTitle: 'Check before importing',
  previewText: 'Nothing is stored yet.',
  doneWithProblems: 'Some rows were left out, for the reasons below.',
  onlyProblems: 'Nothing can be imported yet. First fix the errors listed below.',
  nothingNew: 'There is nothing new to import in this file.',
  refusedTitle: 'The file was not imported',
  interruptedTitle: 'The import did not finish',
  interruptedText: 'Part of the file may be stored. Run it again: nothing is doubled.',
  grandTotal: 'Total of the good bills in the file',
  unit: {
    rubles: 'Amounts were read as rubles, as the header says.',
    kopecks: 'Amounts were read as kopecks, as the header says.',
    assumed: 'Amounts were read as kopecks, since the header names no unit.',
  },
  ignoredHeadings: 'Columns that were not read: {{headings}}',
  changedTitle: 'Changed bills',
  keptTitle: 'Bills that were not replaced',
  replaceChanged: 'Replace the changed bills',
  replaceChangedHint: 'Otherwise the issued ones stay as they are.',
  problemCount: 'Problems',
  problemsTitle: 'What to mend',
  line: 'Line {{line}}',
  atLine: 'Line {{line}}. {{text}}',
  showMore: 'Show more',
  notListed: 'And {{more}} more.',

  columns: {
    apartment: 'Apartment',
    month: 'Month',
    year: 'Year',
    category: 'Category',
    amount: 'Amount',
    total: 'Total',
    label: 'Label',
    dueDate: 'Due date',
    entrance: 'Entrance',
    area: 'Area',
    account: 'Account',
    phone: 'Phone',
    kind: 'Kind',
    meter: 'Meter',
    serial: 'Serial',
    value: 'Value',
    date: 'Date',
    location: 'Location',
    verifyBy: 'Verify by',
  },
  hints: {
    apartment: 'Write one apartment number, like 12 or 12а.',
    month: 'Write it like 12.2026.',
    category:
      'Use maintenance, electricity, water, heating or other. Any further name goes in a “Label” column.',
    amount: AMOUNT_HINT,
    total: AMOUNT_HINT,
    dueDate: DATE_HINT,
    entrance: 'Write its number, like 2.',
    area: 'Write square metres, like 54.3.',
    phone: 'Write a Russian number, like +7 912 345-67-89.',
    kind: 'Use owner or tenant.',
    meter: 'Use cold water, hot water, electricity day or electricity night.',
    value: 'Write a number with at most three decimals, like 120.5.',
    date: DATE_HINT,
    verifyBy: DATE_HINT,
  },
  problems: {
    file_too_large: 'The file is over {{limit}} MB. Split it into smaller ones.',
    not_csv: `This is not a CSV file. XLSX and XLS workbooks can’t be read. ${SAVE_AS_CSV}`,
    no_rows: 'The file has no rows to import. Check that it holds the table.',
    no_table: `No table was found. Start it with a row of headings: {{columns}}. ${SAVE_AS_CSV}`,
    missing_columns: 'These headings are missing: {{columns}}. Add or rename the columns.',
    ambiguous_columns:
      'Both “{{first}}” and “{{second}}” could be the “{{column}}” column. Remove or rename one.',
    second_table: 'A table with other headings starts here. Save each table as its own file.',
    broken_quotes: 'A quotation mark opens a cell and is not closed at its end. Remove or close it.',
    unit_unclear:
      '“{{value}}” looks like rubles, but amounts are kopecks unless the header says rubles. Name the column “Amount, rubles”, or write whole kopecks.',
    too_complex: 'The file takes too long to read. Split it into smaller ones.',

    missing_value: '“{{column}}” is empty. Fill it in.',
    invalid_value: '{{column}} “{{value}}” can’t be read. {{hint}}',
    exponent:
      '{{column}} “{{value}}” was shortened by the spreadsheet. Format the column as text and enter it in full.',
    ambiguous_date:
      '{{column}} “{{value}}” may have the day or the month first. Write it with dots, day first.',
    ambiguous_amount:
      '{{column}} “{{value}}” may hold thousands or decimals. Write it with no thousands separator and at most two decimals.',
    ambiguous_reading:
      '{{column}} “{{value}}” may hold thousands or decimals. Write {{whole}} or {{decimal}}.',
    too_precise: '{{column}} “{{value}}” has parts of a kopeck. Round it to two decimals.',
    too_large: '{{column}} “{{value}}” is over the limit of {{limit}}. Check the cell.',
    too_long: '{{column}} “{{value}}” is over {{limit}} characters long. Shorten it.',
    looks_like_kopecks:
      '{{column}} “{{value}}” is in kopecks, but the header says rubles. Write it in rubles.',
    split_number:
      '{{column}} “{{value}}” is cut in two by its comma. Put it in quotes, or separate cells with semicolons.',
    too_many_cells:
      '“{{value}}” lies past the last column. Remove it, or put quotes around text that holds the separator.',
    other_separator: '“{{value}}” is all in one cell. Separate its values as the other rows do.',
    conflicting_values:
      '{{column}} “{{value}}” differs from line {{otherLine}}. Keep the right one in both places.',

    unknown_apartment: 'There is no apartment “{{value}}”. Check the number, or import the register first.',
    too_many_lines: 'A bill may have at most {{limit}} lines.',
    wrong_total: `${BILL}: the total is given as {{stated}}, but the charges add up to {{sum}}. Its lines: {{lines}}.`,
    bill_held_back: `${BILL}: the bill is held back, since line {{otherLine}} may belong to it. Mend that line.`,
    bill_changed: `${BILL}: was {{stored}}, in the file {{total}}.`,
    bill_paid: `${CHANGE} It is paid, so it stays. Put any difference on the next bill.`,
    payment_pending: `${CHANGE} A payment is under way, so it stays. Try again in 15 minutes.`,

    too_many_meters: 'A file may give an apartment at most {{limit}} meters.',
    too_many_phones: 'A file may give an apartment at most {{limit}} phones.',

    amounts_look_small:
      'A typical bill comes to {{typical}}, which looks a hundred times too small. If the amounts are rubles, name the column “Amount, rubles”.',
    amounts_look_large:
      'A typical bill comes to {{typical}}, which looks a hundred times too large. If the amounts are kopecks, name the column “Amount, kopecks”.',
    repeated_lines:
      'Bills that hold the same row twice: {{count}}, the first for apartment {{apartment}}. Both rows will be charged.',
    details_kept:
      'Apartments whose entrance, area or account differ from the stored ones: {{count}}, the first being {{apartment}}. The stored ones stay; change them under Apartments.',
  },
};
