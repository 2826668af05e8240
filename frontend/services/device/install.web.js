import { create } from 'zustand';

const useOffer = create(() => ({
  offer: null,
  isInstalled: matchMedia('(display-mode: standalone)').matches,
}));

// Only Safari on an iPhone or iPad has `standalone` together with a touch screen.
const isIphone = () =>
  /iPhone|iPad/.test(navigator.userAgent) || ('standalone' in navigator && navigator.maxTouchPoints > 1);

/** How this browser adds the app to the home screen: `offered` by a button, `iphone` or `android` by hand, or null. */
export function useInstallWay() {
  const { offer, isInstalled } = useOffer();
  if (isInstalled) return null;
  if (isIphone()) return 'iphone';
  if (!/Android/.test(navigator.userAgent)) return null;
  return offer ? 'offered' : 'android';
}

export function offerInstall() {
  useOffer.getState().offer.prompt();
  useOffer.setState({ offer: null });
}

export function prepareInstall() {
  addEventListener('beforeinstallprompt', (offer) => useOffer.setState({ offer }));
  addEventListener('appinstalled', () => {
    useOffer.setState({ isInstalled: true });
    keepStorage();
  });
}

/** Asks the browser not to erase the sign-in and the outbox when it runs short of room. */
export const keepStorage = () => navigator.storage?.persist?.().catch(() => {});
