/** Gives `inTurn(work)`, which runs each piece of work after the one before it has ended. */
export function createMutex() {
  let last = Promise.resolve();
  return (work) => {
    const done = last.then(work);
    last = done.catch(() => {});
    return done;
  };
}
