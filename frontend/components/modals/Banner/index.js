import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useCramped } from '@/hooks/useCramped';
import { dismiss } from '@/stores/feedback';
import styles from './styles';

export default function Banner({
  title,
  body,
  urgent,
  icon = urgent ? 'warning' : 'notifications',
  onPress,
}) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const open = () => {
    dismiss('banner');
    onPress?.();
  };
  return (
    <View role="alert" style={styles.banner}>
      <Tappable onPress={open} style={styles.message}>
        {!cramped && <TintedIcon name={icon} tone={urgent ? 'danger' : 'brand'} />}
        <View style={styles.words}>
          <Text variant="label" numberOfLines={cramped ? 4 : 2}>
            {title}
          </Text>
          {body ? (
            <Text variant="small" tone="neutral" numberOfLines={cramped ? 1 : 2}>
              {body}
            </Text>
          ) : null}
        </View>
      </Tappable>
      <IconButton variant="ghost" icon="close" label={t('close')} onPress={() => dismiss('banner')} />
    </View>
  );
}
