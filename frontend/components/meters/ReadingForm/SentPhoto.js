import { useTranslation } from 'react-i18next';
import PhotoThumb from '@/components/photos/PhotoThumb';
import IconButton from '@/components/ui/IconButton';
import Stack from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { isSentBy, removeSentPhoto } from '@/services/meters/readings';
import { useSession } from '@/stores/session';

export default function SentPhoto({ standing: { meter, state } }) {
  const { t } = useTranslation('meters');
  const userId = useSession((session) => session.userId);
  const remove = useAction({
    question: () => ({ title: t('removePhotoQuestion'), confirmLabel: t('delete'), destructive: true }),
    run: () => removeSentPhoto(meter),
  });
  if (!meter.current?.photoKey) return null;

  return (
    <Stack row gap="sm">
      <PhotoThumb photoKey={meter.current.photoKey} label={t('sentPhoto')} />
      {state === 'accepted' && isSentBy(meter, userId) && (
        <IconButton icon="trash-outline" label={t('removePhoto')} onPress={() => remove.start()} />
      )}
    </Stack>
  );
}
