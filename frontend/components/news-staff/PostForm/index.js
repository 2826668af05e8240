import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { confirm } from '@/stores/feedback';
import Content from './Content';
import Delivery from './Delivery';
import Templates from './Templates';

export default function PostForm({ editor, postId }) {
  const { t } = useTranslation('newsStaff');

  async function discard() {
    const question = { title: t('discard.title'), message: t('discard.message'), confirmLabel: t('delete') };
    if (await confirm({ ...question, destructive: true })) editor.discard();
  }

  return (
    <>
      {!postId && <Templates editor={editor} />}
      <Content editor={editor} postId={postId} />
      <Delivery editor={editor} />
      {editor.hasDraft && (
        <Button variant="ghost" icon="trash-outline" label={t('discard.action')} onPress={discard} />
      )}
    </>
  );
}
