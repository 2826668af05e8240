import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { notFound } from '../refusal.js';
import { sendError } from './errors.js';

const ROOT = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
// These rule a page, and mean nothing on its scripts and fonts.
const FOR_PAGES =
  /^(content-security-policy|cross-origin-opener|origin-agent|referrer|x-(dns|download|frame|permitted|xss))/;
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
  app.addHook('onSend', async (request, { statusCode, raw }) => {
    // A browser keeps a stored answer's headers through a 304, and the app asks for a new release at each resume.
    const isDropped =
      statusCode === 304
        ? (name) => name !== 'cache-control'
        : (name) => FOR_PAGES.test(name) && NAMED_BY_CONTENT.test(request.url);
    raw
      .getHeaderNames()
      .filter(isDropped)
      .forEach((name) => raw.removeHeader(name));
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
