import { create } from 'zustand';

/** `updatedAt` is the last moment, in server time, at which the cache was level with the server. */
export const useConnection = create(() => ({ online: true, updatedAt: null }));

export function setOnline(online) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
