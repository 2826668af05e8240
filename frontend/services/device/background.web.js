// A browser runs nothing for a closed tab, and an open one keeps its socket.
export const defineBackgroundWork = () => {};
export const scheduleBackgroundWork = async () => {};
export const cancelBackgroundWork = async () => {};
