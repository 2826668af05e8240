import { SERVER_URL } from '@/services/device/server';

/** Where a resident opens the app, or one of its screens (`news/ID`), for QR codes and shared links. */
export const appAddress = (settings, path = '') => `${settings?.appUrl ?? `${SERVER_URL}/app/`}${path}`;
