// Spaces, brackets, dashes, dots, and the direction marks that contact books paste around a number.
const DECORATION = /[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e]/g;
const RUSSIAN_NUMBER = /^(?:\+?7|8)(\d{10})$|^(9\d{9})$/;

/** Gives `+7XXXXXXXXXX` for any usual spelling of a Russian number, else null. */
export function parsePhone(text) {
  const match = RUSSIAN_NUMBER.exec(text.replace(DECORATION, ''));
  return match && `+7${match[1] ?? match[2]}`;
}

export const formatPhone = (phone) => phone.replace(/^\+7(\d{3})(\d{3})(\d\d)(\d\d)$/, '+7 $1 $2-$3-$4');

// Dots and line breaks don't join digits after a bare 7 or 8, or "8.00-17.00" and a date would pass for one.
const PHONE_IN_TEXT =
  /(?:\+7(?:[ \u00a0().\u2010-\u2015-]{0,3}\d){10}|\b[78](?:[ \u00a0()\u2010-\u2015-]{0,3}\d){10})(?!\d)/g;

/** The phone numbers written in a text, as `{ phone, start, end }`. */
export const findPhones = (text) =>
  Array.from(text.matchAll(PHONE_IN_TEXT), ({ 0: written, index }) => ({
    phone: parsePhone(written),
    start: index,
    end: index + written.length,
  }));
