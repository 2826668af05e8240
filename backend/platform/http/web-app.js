import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { notFound } from '../refusal.js';
import { sendError } from './errors.js';

const ROOT = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const LOOKS_LIKE_A_FILE = /\.\w{2,5}$/;

const directives = {
  imgSrc: ["'self'", 'blob:', 'data:'],
  // Crash reports and payment pages are on hosts that the operator chooses.
  connectSrc: ["'self'", 'blob:', 'data:', 'https:'],
  frameSrc: ["'self'", 'https:'],
  fontSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  // The demo is plain HTTP; a real server is behind a proxy that redirects.
  upgradeInsecureRequests: null,
};

/** Serves the web build. A path that is no file is one of the app's own screens. */
export async function webApp(app) {
  await app.register(helmet, { contentSecurityPolicy: { directives }, hsts: { includeSubDomains: false } });
  // A browser keeps a stored answer's headers through a 304, and the app asks for a new release at each resume.
  app.addHook('onSend', async (_request, { statusCode, raw }) => {
    if (statusCode !== 304) return;
    for (const name of raw.getHeaderNames()) if (name !== 'cache-control') raw.removeHeader(name);
  });
  await app.register(serveFiles, {
    root: ROOT,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !LOOKS_LIKE_A_FILE.test(request.url.split('?')[0]);
    if (!isScreen) return sendError(notFound(), request, reply);
    return reply.code(200).sendFile('index.html');
  });
}
