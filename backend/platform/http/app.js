import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@ras/rules/durations';
import { LIMITS } from '@ras/rules/limits';
import Fastify, { LogController } from 'fastify';
import { scope } from '../access/rules.js';
import { notFound } from '../refusal.js';
import { anyObject, compileSerializer, string } from './answers.js';
import { refuseUnparsed, sendError } from './errors.js';
import { registerRateLimits } from './rate-limits.js';
import { routeBuilder } from './routes.js';
import { object } from './schemas.js';
import { serveSocket, socketOptions } from './socket.js';
import { compileValidator, schemaRefusal } from './validation.js';
import { webApp } from './web-app.js';

const OPENAPI = {
  info: { title: 'Residential Association Services', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

// An answer gzipped as a stream holds 256 KB while it waits its turn, and after a restart thousands would wait.
const COMPRESSION = { encodings: ['gzip'], syncThreshold: 128 * 1024, globalDecompression: false };

const ownRoutes = (app, { database }) => ({
  'GET /health': {
    summary: 'Answers 200 once the server is ready, and 503 while it cannot reach its data',
    role: 'anyone',
    scope: scope.building,
    // Every outbox asks before it sends, with no token, and neighbours share an address.
    rate: false,
    returns: object({ status: string }),
    handler() {
      database.assertInPlace();
      return { status: 'ok' };
    },
  },
  'GET /openapi.json': {
    summary: 'This document',
    role: 'anyone',
    scope: scope.building,
    returns: anyObject,
    handler: () => app.swagger(),
  },
});

// Each kind of route gets its own Fastify scope, so that its plugins cost the others nothing.
const KINDS = {
  json: () => {},
  /** Takes an HTML form as well as JSON. */
  form: (scoped) => scoped.register(formbody),
  /** Gets the body as a Buffer, for checking a signature. */
  raw: (scoped) => {
    scoped.removeAllContentTypeParsers();
    scoped.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  },
};

function createFastify({ config, log }) {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE_MS,
    exposeHeadRoutes: true,
    return503OnClosing: false,
    schemaErrorFormatter: schemaRefusal,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnparsed,
  });
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients name JSON as the type of a POST that has no body.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, json, done) =>
    json === '' ? done(null, undefined) : parseJson(request, json, done),
  );
  for (const field of ['viewer', 'row', 'uploadPath']) app.decorateRequest(field, null);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  return app;
}

export async function buildApp(context, features) {
  const app = createFastify(context);
  await app.register(websocket, socketOptions);
  await app.register(webApp, { prefix: '/app' });
  app.get('/', (_request, reply) => reply.redirect('/app/'));

  await app.register(swagger, { openapi: OPENAPI });
  await app.register(multipart);
  await app.register(compress, COMPRESSION);
  const limiterOf = await registerRateLimits(app, context.config);
  const usualLimiter = limiterOf();
  const buildRoute = routeBuilder(context, { limiterOf, usualLimiter });

  const declared = [{ name: 'server', routes: ownRoutes(app, context) }, ...features].flatMap((feature) =>
    Object.entries(feature.routes ?? {}).map(([name, declaration]) => ({
      kind: declaration.kind ?? 'json',
      route: buildRoute(feature.name, name, declaration),
    })),
  );
  for (const [kind, prepare] of Object.entries(KINDS)) {
    await app.register(async (scoped) => {
      await prepare(scoped);
      declared.filter((entry) => entry.kind === kind).forEach(({ route }) => scoped.route(route));
    });
  }

  const frames = features.flatMap((feature) => Object.entries(feature.frames ?? {}));
  serveSocket(app, context, { frames, usualLimiter });
  return app;
}
