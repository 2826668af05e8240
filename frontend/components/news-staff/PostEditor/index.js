import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Content from '@/components/news-staff/PostForm/Content';
import Delivery from '@/components/news-staff/PostForm/Delivery';
import Documents from '@/components/news-staff/PostForm/Documents';
import Templates from '@/components/news-staff/PostForm/Templates';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useDocumentPicker } from '@/hooks/news-staff/useDocumentPicker';
import { usePostEditor } from '@/hooks/news-staff/usePostEditor';
import { draftOf } from '@/hooks/useDraft';
import { hapticError } from '@/services/device/haptics';
import { usePreparingPhoto } from '@/stores/photos';

/** Nothing is sent from here: the manager first sees the post, and whom it reaches, in the preview. */
export default function PostEditor({ post, isWithdrawn }) {
  const { t } = useTranslation('newsStaff');
  const editor = usePostEditor(post);
  const { form, draftKey, audience } = editor;
  const isPreparingPhoto = usePreparingPhoto(draftKey);
  // The list may have changed while the file went up.
  const picker = useDocumentPicker((file) =>
    form.change({ files: [...(draftOf(draftKey)?.files ?? form.values.files), file] }),
  );

  async function preview() {
    if (await editor.check()) router.navigate(`/staff/news/preview${post ? `?id=${post.id}` : ''}`);
    else hapticError();
  }

  const faulty = Object.keys({
    ...form.errors,
    ...(audience?.unknown.length > 0 && { apartmentList: true }),
  });
  const footer = (
    <>
      {form.submitCount > 0 && faulty.length > 0 && (
        <Text variant="small" tone="danger" role="alert" numberOfLines={2}>
          {t('check', { fields: faulty.map((name) => t(`fields.${name}`)).join(', ') })}
        </Text>
      )}
      <Button
        icon="eye-outline"
        label={t('preview')}
        busy={isPreparingPhoto || picker.isUploading}
        onPress={preview}
      />
    </>
  );
  return (
    <Screen
      title={t(post ? 'editPost' : 'newPost')}
      subtitle={form.isEdited && t('draftSaved')}
      footer={isWithdrawn ? <Notice tone="danger" text={t('problems.withdrawn')} /> : footer}
    >
      {!post && <Templates form={form} />}
      <Content editor={editor} />
      <Documents form={form} picker={picker} />
      <Delivery editor={editor} />
      {form.isEdited && (
        <Button variant="ghost" icon="trash-outline" label={t('discardDraft')} onPress={form.discard} />
      )}
    </Screen>
  );
}
