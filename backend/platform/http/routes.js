import { checkRole, isKnownRole } from '../access/rules.js';
import { failure, stampAnswer } from './answers.js';
import { object } from './schemas.js';
import { receiveUpload } from './uploads.js';
import { refuseNul } from './validation.js';

const UPLOAD_BODY = {
  content: { 'multipart/form-data': { schema: object({ file: { type: 'string', format: 'binary' } }) } },
};

export const bearerToken = (request) => /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

function schemaOf({ summary, role, scope, query, body, returns }, feature) {
  return {
    summary,
    tags: [feature],
    'x-access': { role, scope: scope.name },
    security: role === 'anyone' ? [] : [{ bearer: [] }],
    ...(query && { querystring: object(query) }),
    ...(body && { body: object(body) }),
    response: { 200: returns, default: failure },
  };
}

/** Turns a feature's `'METHOD /path': declaration` into a Fastify route that enforces what it declares. */
export function routeBuilder({ db, feed, viewers }, { limiterOf, usualLimiter }) {
  return (feature, name, declaration) => {
    const { role, scope, body, upload, rate, handler } = declaration;
    if (!isKnownRole(role) || !scope?.name || !declaration.returns) {
      throw new Error(`${name} must declare its role, its scope and its answer.`);
    }
    const [method, url] = name.split(' ');
    const limit = rate ? limiterOf(rate) : usualLimiter;
    const isLimited = rate !== false;

    return {
      method,
      url,
      schema: schemaOf(declaration, feature),
      config: upload && {
        swaggerTransform: ({ schema }) => ({ url, schema: { ...schema, body: UPLOAD_BODY } }),
      },

      // Runs before the body is read, so a stranger's upload costs nothing.
      async onRequest(request, reply) {
        stampAnswer(reply);
        await feed.settleTogether();
        if (role !== 'anyone') request.viewer = await viewers.byToken(bearerToken(request));
        if (isLimited) await limit(request);
        checkRole(request.viewer, role);
      },

      preValidation(request, _reply, done) {
        if (body) request.body ??= {};
        done();
      },

      async handler(request, reply) {
        refuseNul([request.params, request.query, body && request.body]);
        if (scope.load) request.row = await scope.load(db, request);
        if (upload) request.uploadPath = await receiveUpload(request, upload);
        return (await handler(request, reply)) ?? {};
      },
    };
  };
}
