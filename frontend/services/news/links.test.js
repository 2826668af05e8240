import { splitAtLinks } from './links';

const linksIn = (text) => splitAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ['Звоните 8 (912) 345-67-89 или +7 495 123‑45‑67.', ['tel:+79123456789', 'tel:+74951234567']],
  [
    'Отчёт (dom.gosuslugi.ru/a?b=1), почта tsj@example.ru.',
    ['https://dom.gosuslugi.ru/a?b=1', 'mailto:tsj@example.ru'],
  ],
  ['https://example.org/89123456789', ['https://example.org/89123456789']],
  ['Счёт 40703810938000012345, с 8 до 20, т.е. 08.01.2027', []],
  ['javascript:alert(1) file:///etc/hosts', []],
])('%s', (text, links) => {
  expect(linksIn(text)).toEqual(links);
  expect(
    splitAtLinks(text)
      .map((piece) => piece.text)
      .join(''),
  ).toBe(text);
});
