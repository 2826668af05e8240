import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostView from '@/components/news/PostView';
import FormActions from '@/components/ui/FormActions';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import { usePostEditor } from '@/hooks/news-staff/usePostEditor';
import { hapticSuccess } from '@/services/device/haptics';
import { formProblems } from '@/services/news/draft';
import { showToast } from '@/stores/feedback';
import Plan from './Plan';

export default function PostPreview({ post, isWithdrawn }) {
  const { t } = useTranslation('newsStaff');
  const toEditor = () => router.dismissTo(`/staff/news/edit${post ? `?id=${post.id}` : ''}`);
  const editor = usePostEditor(post, (saved) => {
    hapticSuccess();
    showToast(post?.publishedAt ? t('saved') : t(saved.publishedAt ? 'done.published' : 'done.scheduled'));
    // Neither the editor nor its preview stays behind the post.
    if (router.canDismiss()) router.dismiss();
    router.dismissTo(`/staff/news/${saved.id}`);
  });
  const { form, made, doubt, now } = editor;
  // Time passes, and the post may move on, while this is open.
  const problems = formProblems(form.values, post, now);
  const faults = Object.entries(problems).map(
    ([name, problem]) => `${t(`fields.${name}`)}. ${t(`problems.${problem}`)}`,
  );
  const label = post?.publishedAt ? t('save') : t(form.values.later ? 'schedule' : 'publish');
  const labels = post ? undefined : { amend: t('amend'), anew: t('anew') };
  const isDrawable = !problems.startsAt && !problems.endsAt;

  if (isWithdrawn) {
    return (
      <Screen title={t('preview')} onBack={toEditor}>
        <Notice tone="danger" text={t('problems.withdrawn')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('preview')} onBack={toEditor} footer={<FormActions {...{ form, label, labels }} />}>
      {faults.length > 0 && (
        <Notice tone="warning" text={faults.join('\n')} action={{ label: t('edit'), onPress: toEditor }} />
      )}
      {doubt && <Notice tone="warning" text={doubt} />}
      {isDrawable && <Plan editor={editor} />}
      {isDrawable && (
        <PostView
          post={{ ...made, publishedAt: made.publishedAt ?? made.publishAt }}
          photoName={form.values.photos[0]}
        />
      )}
    </Screen>
  );
}
