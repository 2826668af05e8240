/** Picks a file with that content on an import screen. */
export async function chooseFile(page, content, button = /^Choose (a|another) file$/) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'table.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
