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
