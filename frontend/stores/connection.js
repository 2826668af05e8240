import { create } from 'zustand';

/** `updatedAt` is the last moment, in server time, at which the cache was level with the server. */
export const useConnection = create(() => ({ online: true, updatedAt: null, isOutdated: false }));

export function setOnline(online) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

/** Whether the server asks for a newer app than this one. */
export function setOutdated(isOutdated) {
  if (useConnection.getState().isOutdated !== isOutdated) useConnection.setState({ isOutdated });
}
