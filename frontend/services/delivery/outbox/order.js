const MOST_AT_ONCE = 4;

const stepIndex = (kind, item) => kind.steps.findIndex((step) => step.name === item.step);
const stepsFrom = (kind, item, index) => kind.steps.slice(index).filter((step) => step.when?.(item) ?? true);

export const firstStep = (kind, item) => stepsFrom(kind, item, 0)[0];
export const currentStep = (kind, item) => kind.steps[stepIndex(kind, item)];
export const stepToResume = (kind, item) => stepsFrom(kind, item, stepIndex(kind, item))[0];
export const nextStep = (kind, item) => stepsFrom(kind, item, stepIndex(kind, item) + 1)[0];

const holdsLane = (kind, item) =>
  !item.error && stepsFrom(kind, item, stepIndex(kind, item)).some((step) => !step.trailing);

/**
 * The items to start now. Each waits for those before it in its lane, unless they are refused or have
 * only trailing steps left. Trailing steps go one at a time, after everything else that can go.
 */
export function itemsToStart({ items, kinds, isRunning, isWaiting }) {
  const heldLanes = new Set();
  const leading = [];
  const trailing = [];
  for (const item of items.filter(({ error }) => !error)) {
    if (!holdsLane(kinds[item.kind], item)) trailing.push(item);
    else if (!heldLanes.has(item.lane)) {
      heldLanes.add(item.lane);
      leading.push(item);
    }
  }

  const isReady = (item) => !isRunning(item) && !isWaiting(item);
  const running = leading.filter(isRunning).length;
  const starting = leading.filter(isReady).slice(0, Math.max(0, MOST_AT_ONCE - running));
  if (running + starting.length > 0 || trailing.some(isRunning)) return starting;
  return trailing.filter(isReady).slice(0, 1);
}

/** An item that was tried and not refused may be on the server, or still on its way, so it keeps its turn. */
export function isSuperseded(kind, earlier, later) {
  const isSurelyUnsent =
    earlier.step === firstStep(kind, earlier).name && (earlier.error || !earlier.attempted);
  const isSameThing = earlier.kind === later.kind && earlier.lane === later.lane;
  return Boolean(
    isSameThing && earlier.order < later.order && isSurelyUnsent && kind.supersedes?.(later, earlier),
  );
}
