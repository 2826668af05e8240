import { useEffect } from 'react';
import { onForegroundChange } from '@/services/device/foreground';
import { keepReleaseCurrent } from '@/services/device/release';
import { startApp } from '@/services/runtime';
import { useDestination } from './runtime/useDestination';
import { useNotificationBanner } from './runtime/useNotificationBanner';
import { usePermissionPrompt } from './runtime/usePermissionPrompt';

/** Restores the session and connects syncing to the screens. The root layout calls it once. */
export function useAppRuntime() {
  useEffect(() => {
    startApp();
    return onForegroundChange((foreground) => foreground && startApp());
  }, []);
  useEffect(keepReleaseCurrent, []);

  useDestination();
  useNotificationBanner();
  usePermissionPrompt();
}
