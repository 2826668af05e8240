import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Photo from '@/components/photos/Photo';
import PhotoViewer from '@/components/photos/PhotoViewer';
import Tappable from '@/components/ui/Tappable';
import styles from './styles';

/** A photo that opens full screen when tapped. */
export default function PhotoThumb({ name, photoKey, size = 'thumb', label, style = styles.square }) {
  const { t } = useTranslation('photos');
  const [open, setOpen] = useState(false);
  const photo = { name, photoKey, label };
  return (
    <>
      <Tappable
        aria-label={t('open', { name: label ?? t('photo') })}
        onPress={() => setOpen(true)}
        style={[styles.frame, style]}
      >
        <Photo {...photo} size={size} style={styles.photo} />
      </Tappable>
      {open && <PhotoViewer {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}
