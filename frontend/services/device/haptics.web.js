const silent = () => {};

export { silent as hapticTick, silent as hapticSuccess, silent as hapticError };
