import { scope } from '../../platform/access/rules.js';
import { flag, object, uuid } from '../../platform/http/schemas.js';
import { closeAttempt } from '../../platform/once.js';

export default function attempts({ write }) {
  return {
    routes: {
      'POST /attempts/close': {
        summary:
          'After a lost answer: says whether that call was stored, and if not, keeps it from ever being',
        role: 'user',
        scope: scope.self,
        body: { clientId: uuid },
        returns: object({ stored: flag }),
        handler: ({ viewer, body }) => write((tx) => closeAttempt(tx, viewer, body.clientId)),
      },
    },
  };
}
