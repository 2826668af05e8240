import { useTranslation } from 'react-i18next';
import PostPreview from '@/components/news-staff/PostPreview';
import WithPost from '@/components/news-staff/WithPost';

export default function PreviewPost() {
  const { t } = useTranslation('newsStaff');
  return <WithPost title={t('preview')}>{(props) => <PostPreview {...props} />}</WithPost>;
}
