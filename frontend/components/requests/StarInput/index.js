import { STARS } from '@ras/rules/requests';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import { hapticTick } from '@/services/device/haptics';
import styles from './styles';

export default function StarInput({ value, onChange }) {
  const { t } = useTranslation('requests');
  function choose(stars) {
    hapticTick();
    onChange(stars);
  }
  return (
    <View role="radiogroup" aria-label={t('rate.yourRating')} style={styles.row}>
      {STARS.map((stars) => (
        <Tappable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('rate.stars', { count: stars })}
          onPress={() => choose(stars)}
          style={styles.star}
        >
          <Icon name={stars <= value ? 'star' : 'star-outline'} size={36} tone="warning" />
        </Tappable>
      ))}
    </View>
  );
}
