import { scope } from '../../platform/access/rules.js';
import { endSessions } from '../../platform/access/viewers.js';
import { bearerToken } from '../../platform/http/routes.js';
import { text } from '../../platform/http/schemas.js';
import { describeViewer, phoneOrRefuse } from '../building/api.js';
import { dropStaleSignIns, redeemCode, sendCode } from './codes.js';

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
        summary: 'Send a sign-in code by text message',
        role: 'anyone',
        scope: scope.self,
        body: { phone: text(40) },
        handler: ({ body, ip }) => sendCode(context, phoneOrRefuse(body.phone), ip),
      },
      'POST /auth/verify': {
        summary: 'Exchange a code for a session token; `me` is as from GET /me, at the event `seq`',
        role: 'anyone',
        scope: scope.self,
        body: { phone: text(40), code: text(20) },
        handler: verify,
      },
      'POST /auth/sign-out': {
        summary: 'End this session',
        role: 'user',
        scope: scope.self,
        handler: (request) => write((tx) => endSessions(tx, request.viewer.id, bearerToken(request))),
      },
    },
    jobs: [{ name: 'drop stale sign-ins', every: '29 * * * *', run: () => write(dropStaleSignIns) }],
  };
}
