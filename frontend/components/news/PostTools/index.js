import { isEventAhead } from '@ras/rules/news';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import { usePostTools } from '@/hooks/news/usePostTools';
import { useNow } from '@/hooks/useNow';

export default function PostTools({ post }) {
  const now = useNow();
  const tool = usePostTools(post);
  return (
    <Stack gap="sm">
      {isEventAhead(post, now) && (
        <Button variant="secondary" icon="calendar-outline" {...tool('calendar')} />
      )}
      {post.publishedAt && <Button variant="secondary" icon="share-social-outline" {...tool('share')} />}
    </Stack>
  );
}
