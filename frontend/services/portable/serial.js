/** Makes a function that runs the tasks given to it one after another, whether or not they fail. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
