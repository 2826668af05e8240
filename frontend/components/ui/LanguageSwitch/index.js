import { useTranslation } from 'react-i18next';
import Chips from '@/components/ui/Chips';
import { chooseLanguage, LANGUAGES } from '@/services/i18n';

export default function LanguageSwitch({ showLabel }) {
  const { t, i18n } = useTranslation();
  return (
    <Chips
      label={t('language')}
      showLabel={showLabel}
      options={LANGUAGES}
      value={i18n.language}
      onChange={chooseLanguage}
    />
  );
}
