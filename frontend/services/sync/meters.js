import { refresh } from '../cache';

const refreshBoard = () => refresh(['readings-board']);

export default {
  events: {
    'meters.changed': ({ apartmentId, meterId }) => {
      refresh(['apartment', apartmentId, 'meters']);
      if (meterId) refresh(['meters', 'history', meterId]);
      refreshBoard();
    },
    'meters.reminded': refreshBoard,
    'building.changed': refreshBoard,
    'settings.changed': refreshBoard,
  },
};
