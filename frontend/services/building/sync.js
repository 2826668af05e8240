import { refresh } from '../cache';

export default {
  events: {
    'access.changed': () => refresh(['me']),
    // The meter window and the time zone shape what many routes answer.
    'settings.changed': () => refresh([]),
    'building.changed': () => refresh(['building']),
  },
};
