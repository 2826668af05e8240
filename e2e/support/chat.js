import { plainImage } from '../../backend/testing/photos.js';

export const composer = (page) => page.getByRole('textbox', { name: 'Message' });
export const messages = (page) => page.getByRole('log', { name: 'Messages' });

export async function write(page, text) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachPhoto(page) {
  await page.getByRole('button', { name: 'Attach a photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  const buffer = await plainImage().jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove the photo' }).waitFor();
}

export const threadOf = ({ apartment }) => `/apartments/${apartment.id}/messages`;
