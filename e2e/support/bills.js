/** Issues `[month, category, kopecks]` rows to an apartment through the import, and gives its bills. */
export async function issueBills(manager, apartment, rows) {
  const csv = rows.map((row) => [apartment.number, ...row].join(',')).join('\n');
  await manager.upload('/imports/bills', csv, 'bills.csv');
  return (await manager.get(`/apartments/${apartment.id}/bills`)).items;
}

export const pressOnPaymentPage = (page, name) =>
  page.frameLocator('iframe').getByRole('button', { name }).click();

/** Loads `[date, account, rubles]` rows as a bank's register. */
export function loadPayments(manager, rows) {
  const csv = [['Дата', 'Лицевой счёт', 'Сумма, руб.'], ...rows].map((row) => row.join(';')).join('\n');
  return manager.upload('/imports/payments', csv, 'payments.csv');
}

const BANK_LABELS = {
  name: 'The association’s name at the bank',
  inn: 'INN',
  account: 'Bank account',
  bankName: 'Bank',
  bic: 'BIC',
  corrAccount: 'Correspondent account',
};

export async function fillBank(page, bank) {
  for (const [key, name] of Object.entries(BANK_LABELS)) {
    await page.getByRole('textbox', { name, exact: true }).fill(bank[key]);
  }
}
