import { useTranslation } from 'react-i18next';
import PostEditor from '@/components/news-staff/PostEditor';
import WithPost from '@/components/news-staff/WithPost';

export default function EditPost() {
  const { t } = useTranslation('newsStaff');
  return <WithPost title={t('editPost')}>{(props) => <PostEditor {...props} />}</WithPost>;
}
