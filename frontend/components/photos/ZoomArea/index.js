import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import Photo from '@/components/photos/Photo';
import IconButton from '@/components/ui/IconButton';
import { MAX_SCALE } from './geometry';
import styles from './styles';
import { createZoom } from './zoom';

const STEP = 2;

export default function ZoomArea({ photo, style, onExpand }) {
  const { t } = useTranslation('photos');
  const [scale, setScale] = useState(1);
  const [zoom] = useState(() => createZoom(setScale));
  return (
    <View style={[styles.area, style]}>
      <View style={[styles.fill, scale > 1 ? styles.zoomed : styles.whole]} {...zoom.handlers}>
        <Animated.View style={[styles.fill, zoom.style]}>
          <Photo {...photo} contentFit="contain" style={styles.fill} />
        </Animated.View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="remove"
          label={t('zoomOut')}
          disabled={scale === 1}
          onPress={() => zoom.zoomBy(1 / STEP)}
          style={styles.button}
        />
        <IconButton
          icon="add"
          label={t('zoomIn')}
          disabled={scale === MAX_SCALE}
          onPress={() => zoom.zoomBy(STEP)}
          style={styles.button}
        />
        {onExpand && (
          <IconButton icon="expand" label={t('fullScreen')} onPress={onExpand} style={styles.button} />
        )}
      </View>
    </View>
  );
}
