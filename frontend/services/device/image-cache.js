import { Image } from 'expo-image';
import { bearer } from '../http';
import { SERVER_URL } from './server';

export const remoteImage = async (path, { token }) => ({ uri: SERVER_URL + path, headers: bearer(token) });

export async function keepImage(path, { token }) {
  const options = { cachePolicy: 'disk', headers: bearer(token) };
  if (!(await Image.prefetch(SERVER_URL + path, options))) throw new Error('The image was not fetched');
}

export const clearImageCache = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
