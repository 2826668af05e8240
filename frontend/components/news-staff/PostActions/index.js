import { isPinned } from '@ras/rules/news';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OutageUpdateSheet from '@/components/news-staff/OutageUpdateSheet';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import { usePostActions } from '@/hooks/news-staff/usePostActions';
import { postUrl } from '@/services/news/words';

export default function PostActions({ post, now }) {
  const { t } = useTranslation('newsStaff');
  const action = usePostActions(post);
  const [isUpdating, setUpdating] = useState(false);
  const minor = { variant: 'secondary', compact: true, half: true };
  return (
    <Stack gap="sm">
      {post.kind === 'outage' && post.publishedAt && (
        <Button icon="time-outline" label={t('actions.update')} onPress={() => setUpdating(true)} />
      )}
      <Stack row gap="sm">
        <Button
          {...minor}
          icon="create-outline"
          label={t('edit')}
          onPress={() => router.push(`/staff/news/edit?id=${post.id}`)}
        />
        <Button
          {...minor}
          icon="eye-outline"
          label={t('actions.open')}
          onPress={() => router.push(postUrl(post))}
        />
        <Button {...minor} icon="print-outline" {...action('print')} />
        {post.publishedAt && <Button {...minor} icon="share-social-outline" {...action('share')} />}
        {isPinned(post, now) && <Button {...minor} icon="pin-outline" {...action('unpin')} />}
        <Button {...minor} variant="danger" icon="trash-outline" {...action('withdraw')} />
      </Stack>
      {isUpdating && <OutageUpdateSheet post={post} onClose={() => setUpdating(false)} />}
    </Stack>
  );
}
