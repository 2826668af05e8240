import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import styles from './styles';

/** A photo kept on the phone (`name`) or on the server (`photoKey`). `style` gives it its size. */
export default function Photo({ name, photoKey, size = 'full', label, contentFit = 'cover', style }) {
  const { t } = useTranslation('photos');
  const { source, failed, missing, onError } = usePhotoSource({ name, photoKey, size });
  const problem = t(missing ? 'missing' : 'notLoaded');

  if (failed) {
    return (
      <View accessible role="img" aria-label={problem} style={[styles.frame, styles.failed, style]}>
        <Icon name={missing ? 'alert-circle-outline' : 'cloud-offline-outline'} size={28} />
        {size === 'full' && (
          <Text variant="small" tone="secondary" center>
            {problem}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {source && (
        <Image
          accessible
          accessibilityLabel={label ?? t('photo')}
          source={source}
          recyclingKey={source.uri}
          contentFit={contentFit}
          // A zoomed photo needs more pixels than its frame has.
          allowDownscaling={contentFit === 'cover'}
          draggable={false}
          onError={onError}
          style={styles.image}
        />
      )}
    </View>
  );
}
