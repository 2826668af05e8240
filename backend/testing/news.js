import { randomUUID } from 'node:crypto';

export const postAs = (manager, title, fields) =>
  manager.post('/news', { clientId: randomUUID(), title, body: 'Подробности у диспетчера.', ...fields });

export const titlesOf = ({ items }) => items.map((post) => post.title);

export const feedTitles = async (person, query = '') => titlesOf(await person.get(`/news${query}`));

export const unreadOf = async (person) => (await person.get('/me')).unreadNews;

export async function newsEvents(person) {
  const { items } = await person.get('/events?after=0&limit=100');
  return items.filter(({ type }) => type.startsWith('news.'));
}

export const URGENT = { urgent: true, textUnread: true };
/** Running at the test clock's start, 12:00 in Moscow, until 18:00. */
export const OUTAGE = {
  kind: 'outage',
  service: 'hot_water',
  startsAt: '2027-01-20T09:00:00.000Z',
  endsAt: '2027-01-20T15:00:00.000Z',
};

export const updateAs = (manager, { id }, fields) =>
  manager.post(`/news/${id}/updates`, { clientId: randomUUID(), ...fields });

export const urgentTexts = (inbox) => inbox.texts.filter(({ text }) => text.includes('срочно'));

export function pdfOf(bytes = 200) {
  const [start, end] = ['%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%', '\ntrailer<</Root 1 0 R>>\n%%EOF\n'];
  return Buffer.from(start + 'x'.repeat(bytes - start.length - end.length) + end);
}

export const uploadPdf = async (manager, name = 'Смета.pdf') =>
  (await manager.upload('/media', pdfOf(), name)).key;
