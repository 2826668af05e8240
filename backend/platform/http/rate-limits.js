import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@ras/rules/durations';
import { isStaff } from '@ras/rules/roles';
import { Refusal } from '../refusal.js';

const PER_MINUTE = 600;
// Staff open boards full of photos and answer the whole building.
const STAFF_FACTOR = 5;

/** For what each phone asks before it is signed in: on launch day they all do so from one Wi-Fi network. */
export const WHOLE_BUILDING_RATE = { max: 2000, minutes: 1 };

/** Gives `limiterOf({ max, minutes })`, whose result counts a request and throws past the limit. */
export async function registerRateLimits(app, config) {
  if (!config.rateLimits) return () => () => {};
  await app.register(rateLimit, {
    global: false,
    cache: 20_000,
    // Neighbours share addresses, so an address counts only until its user is known.
    keyGenerator: (request) => request.viewer?.id ?? request.ip,
  });

  return ({ max, minutes } = { max: PER_MINUTE, minutes: 1 }) => {
    const count = app.createRateLimit({
      max: (request) => (isStaff(request.viewer?.role) ? max * STAFF_FACTOR : max),
      timeWindow: minutes * MINUTE_MS,
    });
    return async (request) => {
      const use = await count(request);
      if (!use.isExceeded) return;
      throw new Refusal(429, 'too_often', `At most ${use.max} such requests are taken in ${minutes} min.`, {
        limit: use.max,
        retryAfterSeconds: use.ttlInSeconds,
      });
    };
  };
}
