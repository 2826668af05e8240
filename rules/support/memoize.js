/** Works out each argument's result once. With a WeakMap, a result lives as long as its argument. */
export function memoize(compute, results = new Map()) {
  return (argument) => {
    if (!results.has(argument)) results.set(argument, compute(argument));
    return results.get(argument);
  };
}
