import { useTranslation } from 'react-i18next';
import { useAccess } from '@/hooks/useAccess';
import ScreenGuard from './ScreenGuard';

/**
 * Stands around every screen behind sign-in. Formatters read the language outside React, where memoised
 * components can't see it change, so a new language starts the screen afresh.
 */
function MemberScreen({ children }) {
  const { i18n } = useTranslation();
  const access = useAccess();
  if (access !== 'resident' && access !== 'staff') return null;
  return <ScreenGuard key={i18n.language}>{children}</ScreenGuard>;
}

export const memberScreenLayout = ({ children }) => <MemberScreen>{children}</MemberScreen>;
