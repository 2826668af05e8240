// Ways to arrange a row's call.
export const of = (thing) => () => ({ id: thing.id });
export const sending = (body) => () => ({ body });
export const onNew = (makeThing, bodyOf) => async (person) => ({
  id: (await makeThing()).id,
  body: await bodyOf?.(person),
});
