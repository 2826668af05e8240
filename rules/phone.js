// Spaces, brackets, dashes, dots, and the invisible marks that contact books paste around and inside a number.
const DECORATION = /[\s().\-\u2010-\u2015\u2212\p{Cf}]|\ufe0e|\ufe0f/gu;
const RUSSIAN_NUMBER = /^(?:\+?7|8)(\d{10})$|^(9\d{9})$/;

/** Gives `+7XXXXXXXXXX` for any usual spelling of a Russian number, else null. */
export function parsePhone(text) {
  const match = RUSSIAN_NUMBER.exec(text.replace(DECORATION, ''));
  return match && `+7${match[1] ?? match[2]}`;
}

/** Other +7 numbers are landlines, toll lines or Kazakhstan's; 954 is satellite phones. */
export const isRussianMobile = (phone) => /^\+79(?!54)/.test(phone);

/** A full number as from `parsePhone`, or a short one such as 112. */
export const parseEmergencyPhone = (text) =>
  parsePhone(text) ?? /^\d{2,5}$/.exec(text.replace(DECORATION, ''))?.[0] ?? null;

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
