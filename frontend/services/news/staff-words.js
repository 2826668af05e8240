import i18n from '../i18n';

// An `audience` is the answer of `GET /news/audience`.

export const reachText = ({ apartments, apartmentsWithApp }) =>
  i18n.t('newsStaff:audience', { count: apartments, withApp: apartmentsWithApp });

export const unknownText = (audience) =>
  audience?.unknown.length > 0
    ? i18n.t('newsStaff:errors.unknown_apartments', { list: audience.unknown.slice(0, 10).join(', ') })
    : undefined;

export function textsPromise({ areTextsSetUp, peopleToText }) {
  if (!areTextsSetUp) return i18n.t('newsStaff:texts.notSetUp');
  return peopleToText > 0
    ? i18n.t('newsStaff:hints.textUnread', { count: peopleToText })
    : i18n.t('newsStaff:texts.nobody');
}
