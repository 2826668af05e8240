import { SLOT_CAPACITY_LIMIT } from '@ras/rules/requests';
import { string } from 'yup';

export const capacityRule = (t, least = 1) =>
  string().test(
    'capacity',
    t('series.needCapacity', { least, limit: SLOT_CAPACITY_LIMIT }),
    (text = '') => /^\s*\d+\s*$/.test(text) && Number(text) >= least && Number(text) <= SLOT_CAPACITY_LIMIT,
  );
