import { useEffect } from 'react';
import { restoreSession } from '@/services/session';

export function useAppRuntime() {
  useEffect(() => {
    restoreSession();
  }, []);
}
