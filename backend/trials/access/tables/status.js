export const routes = () => ({});
