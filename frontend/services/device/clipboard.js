import { setStringAsync } from 'expo-clipboard';

/** In a browser the library reports a refusal by giving false. */
export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Error('The text was not copied');
}
