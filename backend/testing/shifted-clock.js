// Preloaded into a server process with --import, so that no route has to set the clock.
import { advanceClock } from './clock.js';

advanceClock(Number(process.env.CLOCK_SHIFT_MS));
