import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/hooks/useAccess';

/**
 * Stands around every screen behind sign-in. Formatters read the language outside React, where memoised
 * components can't see it change, so a new language starts the screen afresh.
 */
function MemberScreen({ children }) {
  const { i18n } = useTranslation();
  const access = useAccess();
  if (access !== 'resident' && access !== 'staff') return null;
  return <Fragment key={i18n.language}>{children}</Fragment>;
}

export const memberScreenLayout = ({ children }) => <MemberScreen>{children}</MemberScreen>;
