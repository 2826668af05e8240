import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPhones } from './phone.js';

test('phones are found in a text, and hours, dates and account numbers are not taken for them', () => {
  const found = {
    '8 (495) 123-45-67, 7 912 345 67 89 или +7.912.000.11.22': [
      '+74951234567',
      '+79123456789',
      '+79120001122',
    ],
    'Пн–пт 8.00-17.00\n8 495 123-45-67': ['+74951234567'],
    'Собрание 8.01.2027 10.00': [],
    'ИНН 771234567890, счёт 80703810938000012345': [],
  };
  for (const [text, phones] of Object.entries(found)) {
    assert.deepEqual(
      findPhones(text).map(({ phone }) => phone),
      phones,
      text,
    );
  }
});
