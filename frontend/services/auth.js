import { http } from './http';
import { beginSession, endSession } from './session';

export async function requestCode(phone) {
  return (await http.post('/auth/code', { phone })).data;
}

export async function verifyCode(phone, code) {
  const { data } = await http.post('/auth/verify', { phone, code });
  await beginSession(data);
  return data;
}

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export function signOut() {
  http.post('/auth/sign-out').catch(() => {});
  return endSession();
}
