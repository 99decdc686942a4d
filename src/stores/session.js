import { create } from 'zustand';

export const SIGNED_OUT = { isReady: true, userId: null, accessToken: null, refreshToken: null };

export const useSession = create(() => ({ ...SIGNED_OUT, isReady: false, startsAtHome: false }));
