import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Overlay from '@/components/modals/Overlay';
import ZoomArea from '@/components/photos/ZoomArea';
import IconButton from '@/components/ui/IconButton';
import styles from './styles';

export default function PhotoViewer({ onClose, ...photo }) {
  const { t } = useTranslation('photos');
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={photo.label ?? t('photo')} onClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <ZoomArea photo={photo} style={styles.area} />
      </View>
    </Overlay>
  );
}
