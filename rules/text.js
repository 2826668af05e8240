/** The form in which text is searched and compared: case, ё and runs of spaces make no difference. */
export const foldText = (text) =>
  text.normalize('NFC').toLowerCase().replace(/ё/g, 'е').replace(/\s+/g, ' ').trim();

export const escapeHtml = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
