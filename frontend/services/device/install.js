/** The phone app is installed already. */
export const useInstallWay = () => null;
export function offerInstall() {}
export function prepareInstall() {}
export function keepStorage() {}
