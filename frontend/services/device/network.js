import { MINUTE_MS, SECOND_MS } from '@ras/rules/durations';
import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server';

// Left alone, NetInfo probes a Google host.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 30 * SECOND_MS,
  reachabilityLongTimeout: 10 * MINUTE_MS,
  useNativeReachability: false,
});

/** A hint that the connection is worth trying again. It is never a reason not to try. */
export function onNetworkChange(listener) {
  let known;
  return NetInfo.addEventListener(({ type, isInternetReachable }) => {
    const previous = known;
    known = `${type} ${isInternetReachable !== false}`;
    if (previous && previous !== known) listener();
  });
}
