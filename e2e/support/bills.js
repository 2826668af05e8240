/** Issues `[month, category, kopecks]` rows to an apartment through the import, and gives its bills. */
export async function issueBills(manager, apartment, rows) {
  const csv = rows.map((row) => [apartment.number, ...row].join(',')).join('\n');
  await manager.upload('/imports/bills', csv, 'bills.csv');
  return (await manager.get(`/apartments/${apartment.id}/bills`)).items;
}

export const pressOnPaymentPage = (page, name) =>
  page.frameLocator('iframe').getByRole('button', { name }).click();
