import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhotoThumb from '@/components/photos/PhotoThumb';
import PhotoZoom from '@/components/photos/PhotoZoom';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { openSystemSettings } from '@/services/device/links';
import { errorText } from '@/services/format';
import styles from './styles';

/** `value` is a list of the names of kept photos. With `zoomable`, each is shown large and zooms in place. */
export default function PhotoPicker({ id, value, onChange, max = 1, zoomable, returnTo, disabled }) {
  const { t } = useTranslation('photos');
  const picker = usePhotoPicker({ id, value, onChange, max, returnTo });
  const Preview = zoomable ? PhotoZoom : PhotoThumb;
  const hasRoom = value.length < max;
  const button = {
    variant: 'secondary',
    compact: true,
    disabled: disabled || picker.busy,
    style: styles.source,
  };
  const cameraAdvice = picker.canAskForCamera
    ? { text: t('cameraDenied'), action: { label: t('allowCamera'), onPress: picker.takePhoto } }
    : { text: t('cameraBlocked'), action: { label: t('openSettings'), onPress: openSystemSettings } };

  return (
    <View style={styles.picker}>
      {value.length > 0 && (
        <View style={styles.row}>
          {value.map((name, index) => (
            <View key={name} style={zoomable ? styles.large : styles.small}>
              <Preview name={name} label={max > 1 ? t('numbered', { number: index + 1 }) : t('photo')} />
              <IconButton
                icon="trash-outline"
                label={max > 1 ? t('removeNumbered', { number: index + 1 }) : t('remove')}
                disabled={disabled}
                onPress={() => onChange(value.filter((other) => other !== name))}
                style={zoomable && styles.removeOverLarge}
              />
            </View>
          ))}
        </View>
      )}
      {hasRoom && (
        <View style={styles.row}>
          {picker.hasCamera && !picker.cameraDenied && (
            <Button {...button} icon="camera-outline" label={t('take')} onPress={picker.takePhoto} />
          )}
          <Button {...button} icon="images-outline" label={t('choose')} onPress={picker.choosePhotos} />
        </View>
      )}
      {picker.busy && (
        <Text role="status" variant="small" tone="secondary">
          {t('preparing')}
        </Text>
      )}
      {hasRoom && picker.cameraDenied && <Notice icon="camera-outline" {...cameraAdvice} />}
      {picker.hadTooMany && !hasRoom && <Notice tone="warning" text={t('tooMany', { limit: max })} />}
      {picker.error && <Notice tone="danger" text={errorText(picker.error, 'photos')} />}
    </View>
  );
}
