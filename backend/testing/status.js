export const troublesOf = async (manager) => (await manager.get('/status')).troubles.map(({ code }) => code);
