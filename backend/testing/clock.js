const RealDate = Date;
let shiftMs = 0;
const now = () => RealDate.now() + shiftMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

/** Moves this process's Date to an instant (ISO text or epoch ms), from where it runs on. */
export function setClock(instant) {
  shiftMs = new RealDate(instant).getTime() - RealDate.now();
}

export function advanceClock(ms) {
  shiftMs += ms;
}
