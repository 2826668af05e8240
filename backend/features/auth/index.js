import { ROLES } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { endSessions } from '../../platform/access/viewers.js';
import { nothing, string, whole } from '../../platform/http/answers.js';
import { WHOLE_BUILDING_RATE } from '../../platform/http/rate-limits.js';
import { bearerToken } from '../../platform/http/routes.js';
import { object, oneOf, text } from '../../platform/http/schemas.js';
import { describeViewer, phoneOrRefuse, typedPhone, userAnswer, viewerAnswer } from '../building/api.js';
import { dropStaleSignIns, forgetPhone, redeemCode, sendCode } from './codes.js';

export default function auth(context) {
  const { write, viewers, feed } = context;

  async function verify({ body }) {
    const phone = phoneOrRefuse(body.phone);
    const token = await write((tx) => redeemCode(tx, phone, body.code));
    const seq = feed.head();
    const me = await describeViewer(context, await viewers.byToken(token));
    return { token, user: me.user, role: me.user.role, me, seq };
  }

  return {
    routes: {
      'POST /auth/code': {
        summary: 'Send a sign-in code by text message; after a 503 with `mayArrive`, its code still works',
        role: 'anyone',
        scope: scope.self,
        rate: WHOLE_BUILDING_RATE,
        body: { phone: typedPhone },
        returns: object({ resendInSeconds: whole }),
        handler: ({ body, ip }) => sendCode(context, phoneOrRefuse(body.phone), ip),
      },
      'POST /auth/verify': {
        summary: 'Exchange a code for a session token; `me` is as from GET /me, at the event `seq`',
        role: 'anyone',
        scope: scope.self,
        rate: WHOLE_BUILDING_RATE,
        body: { phone: typedPhone, code: text(20) },
        returns: object({
          token: string,
          user: userAnswer,
          role: oneOf(ROLES),
          me: viewerAnswer,
          seq: whole,
        }),
        handler: verify,
      },
      'POST /auth/sign-out': {
        summary: 'End this session',
        role: 'user',
        scope: scope.self,
        returns: nothing,
        handler: (request) => write((tx) => endSessions(tx, request.viewer.id, bearerToken(request))),
      },
    },
    hooks: { deleteAccount: (tx, _userId, phone) => forgetPhone(tx, phone) },
    jobs: [
      { name: 'drop stale sign-ins', purges: true, every: '29 * * * *', run: () => write(dropStaleSignIns) },
    ],
  };
}
