import { parsePhone } from '@ras/rules/phone';
import { string } from 'yup';

export const limitedText = (t, limit) => string().trim().max(limit, t('tooLong', { limit }));

export const requiredText = (t, limit) => limitedText(t, limit).required(t('required'));

export const phoneText = (t) =>
  string().test('phone', t('errors.invalid_phone'), (text = '') => parsePhone(text) !== null);

/** A whole number from 1 to `most`, or nothing. */
export const countText = (t, most) =>
  string()
    .trim()
    .test(
      'count',
      t('fromOneTo', { most }),
      (text) => !text || (/^\d+$/.test(text) && +text >= 1 && +text <= most),
    );
