import { refresh } from '../cache';
import { refreshMe } from '../me';
import { buildingKeys } from './keys';

export default {
  events: {
    'access.changed': () => refreshMe(),
    // The meter window and the time zone shape what many routes answer.
    'settings.changed': () => refresh([]),
    'building.changed': () => refresh(buildingKeys.all),
  },
};
