import { Image } from 'expo-image';
import { bearer } from '../http';
import { reportCrash } from './crash-reports';
import { onForegroundChange } from './foreground';
import { SERVER_URL } from './server';

export const remoteImage = async (path, { token }) => ({ uri: SERVER_URL + path, headers: bearer(token) });

export async function keepImage(path, { token }) {
  const options = { cachePolicy: 'disk', headers: bearer(token) };
  if (!(await Image.prefetch(SERVER_URL + path, options))) throw new Error('The image was not fetched');
}

/** Android clears nothing while the app has no window, as in the background task, so then it is done on return. */
export async function clearImageCache() {
  const cleared = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  if (!cleared.includes(false)) return;
  const stop = onForegroundChange(() => {
    stop();
    clearImageCache().catch(reportCrash);
  });
}
