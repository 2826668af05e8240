import { changePreferences } from '@/services/preferences';
import { PushService } from '@/services/push';
import { CATEGORY_URLS } from '@/services/push/policy';
import { usePreferences } from '@/stores/preferences';
import { usePush } from '@/stores/push';

export function useNotificationSettings() {
  const permission = usePush((push) => push.permission);
  const muted = usePreferences((preferences) => preferences.mutedCategories);

  function setEnabled(category, enabled) {
    const others = usePreferences.getState().mutedCategories.filter((name) => name !== category);
    return changePreferences({ mutedCategories: enabled ? others : [...others, category] });
  }

  return {
    permission,
    requestPermission: PushService.register,
    categories: Object.keys(CATEGORY_URLS).map((name) => ({ name, enabled: !muted.includes(name) })),
    setEnabled,
  };
}
