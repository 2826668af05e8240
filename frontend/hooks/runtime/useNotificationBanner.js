import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { isForeground } from '@/services/device/foreground';
import { PushService } from '@/services/push';
import { raiseBanner } from '@/stores/feedback';
import { usePush } from '@/stores/push';
import { useSession } from '@/stores/session';

const ICONS = {
  news: 'newspaper',
  meters: 'speedometer',
  bills: 'receipt',
  requests: 'construct',
  chat: 'chatbubbles',
};

export function useNotificationBanner() {
  const pathname = usePathname();

  useEffect(
    () =>
      PushService.onMessage(({ id, quoted, category, title, body, url, urgent, members }) => {
        const isAlreadyOnScreen = !members && url === pathname;
        if (!isForeground() || isAlreadyOnScreen) return;
        const destination = { url, userId: useSession.getState().userId };
        const icon = urgent ? 'warning' : (ICONS[category] ?? 'notifications');
        raiseBanner({
          about: quoted ?? id,
          title,
          body,
          icon,
          urgent,
          onPress: () => usePush.setState({ destination }),
        });
      }),
    [pathname],
  );
}
