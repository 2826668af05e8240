import { useEffect } from 'react';
import { reportCrash } from '@/services/device/crash-reports';
import { whenPromptFits } from '@/services/device/notifications';
import { PushService } from '@/services/push';
import { usePreferences } from '@/stores/preferences';
import { usePush } from '@/stores/push';
import { useSession } from '@/stores/session';

/** Asks once, after sign-in. Later, only the button in Profile asks. */
export function usePermissionPrompt() {
  const signedIn = useSession((session) => session.status === 'signedIn');
  const undecided = usePush((push) => push.permission === 'undecided');
  const asked = usePreferences((preferences) => preferences.askedToNotify);

  useEffect(() => {
    if (signedIn && undecided && !asked)
      return whenPromptFits(() => PushService.register().catch(reportCrash));
  }, [asked, signedIn, undecided]);
}
