import { create } from 'zustand';

export const SIGNED_OUT = { status: 'signedOut', userId: null, token: null };

export const useSession = create(() => ({ ...SIGNED_OUT, status: 'loading' }));

export const isCurrentToken = (token) => useSession.getState().token === token;
