import i18n from '../i18n';

/** A notification's text, led by its apartment for someone who has several. */
export function aboutApartment(apartments, apartmentId, text) {
  const { number } = apartments.find(({ id }) => id === apartmentId) ?? {};
  return apartments.length > 1 && number ? `${i18n.t('apartmentShort', { number })} · ${text}` : text;
}
