import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PostForm from '@/components/news-staff/PostForm';
import PostPreview from '@/components/news-staff/PostPreview';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePostEditor } from '@/hooks/news-staff/usePostEditor';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { errorText } from '@/services/format';
import { showToast } from '@/stores/feedback';

/** Writing, then the preview. Nothing is sent before the manager has seen it and whom it reaches. */
export default function PostEditor({ post }) {
  const { t } = useTranslation('newsStaff');
  const [isPreview, setPreview] = useState(false);
  const editor = usePostEditor(post, (saved) => {
    hapticSuccess();
    showToast(post ? t('saved') : t(saved.publishedAt ? 'done.published' : 'done.scheduled'));
    if (post) router.dismissTo(`/staff/news/${saved.id}`);
    else router.replace(`/staff/news/${saved.id}`);
  });
  const { form, problems, saving, isPublished } = editor;

  function onceChecked(proceed) {
    const isValid = editor.check();
    setPreview(isValid);
    if (isValid) proceed();
    else hapticError();
  }

  if (isPreview) {
    const label = isPublished ? t('save') : t(form.later ? 'schedule' : 'publish');
    const footer = (
      <>
        {saving.error && <Notice tone="danger" text={errorText(saving.error, 'newsStaff')} />}
        <Button
          icon="send"
          label={label}
          busy={saving.isPending}
          onPress={() => onceChecked(saving.mutate)}
        />
      </>
    );
    return (
      <Screen key="preview" title={t('preview')} onBack={() => setPreview(false)} footer={footer}>
        <PostPreview editor={editor} post={post} />
      </Screen>
    );
  }

  const faulty = Object.keys(problems).map((name) => t(`fields.${name}`));
  const footer = (
    <>
      {faulty.length > 0 && (
        <Text variant="small" tone="danger" role="alert" numberOfLines={2}>
          {t('check', { fields: faulty.join(', ') })}
        </Text>
      )}
      <Button
        icon="eye-outline"
        label={t('preview')}
        busy={editor.isPreparingPhoto}
        onPress={() => onceChecked(saving.reset)}
      />
    </>
  );
  return (
    <Screen
      title={t(post ? 'editPost' : 'newPost')}
      subtitle={editor.hasDraft && t('draftSaved')}
      footer={footer}
    >
      <PostForm editor={editor} postId={post?.id} />
    </Screen>
  );
}
