import { SECOND_MS } from '@ras/rules/durations';
import { createMutex } from '@ras/rules/support/mutex';
import { useConnection } from '@/stores/connection';
import { isTemporary } from '../delivery/request-error';
import { loadEndedTokens, saveEndedTokens } from '../device/ended-tokens';
import { onNetworkChange } from '../device/network';
import { apartFromSession, http } from '../http';

const RETRY_MS = 15 * SECOND_MS;

const inTurn = createMutex();
const changeList = (change) => inTurn(async () => saveEndedTokens(change(await loadEndedTokens())));

let stopWaiting = () => {};

function retryWhenConnected() {
  stopWaiting();
  const timer = setTimeout(revokeEndedTokens, RETRY_MS);
  const stops = [
    () => clearTimeout(timer),
    onNetworkChange(revokeEndedTokens),
    useConnection.subscribe((now, before) => now.online && !before.online && revokeEndedTokens()),
  ];
  stopWaiting = () => stops.splice(0).forEach((stop) => stop());
}

async function revoke(token) {
  await http.post('/auth/sign-out', undefined, apartFromSession(token)).catch((error) => {
    if (error.status !== 401 && isTemporary(error)) throw error;
  });
  await changeList((tokens) => tokens.filter((other) => other !== token));
}

/** Tells the server of every sign-out that it has yet to hear of, and keeps trying until it has. */
export async function revokeEndedTokens() {
  stopWaiting();
  try {
    for (const token of await loadEndedTokens()) await revoke(token);
  } catch {
    retryWhenConnected();
  }
}

/** Resolves once the token is stored for revoking, without waiting for the server. */
export async function revokeSoon(token) {
  await changeList((tokens) => [...tokens, token]).then(
    () => void revokeEndedTokens(),
    // With nowhere to keep it, one try is all that can be done.
    () => void revoke(token).catch(() => {}),
  );
}
