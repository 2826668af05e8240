import { useTranslation } from 'react-i18next';
import Field from '@/components/ui/Field';
import IconButton from '@/components/ui/IconButton';
import { useCramped } from '@/hooks/useCramped';

export default function SearchField({ label, value, onChangeText, ...field }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const name = label ?? t('search');
  return (
    <Field
      role="searchbox"
      aria-label={name}
      placeholder={cramped ? t('search') : name}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton variant="ghost" icon="close" label={t('clear')} onPress={() => onChangeText('')} />
        ) : null
      }
      {...field}
    />
  );
}
