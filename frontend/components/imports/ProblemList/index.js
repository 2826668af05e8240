import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { problemText } from '@/services/imports';

const PAGE = 20;

/** The server lists only the first problems of a file; `count` is how many there are in all. */
export default function ProblemList({ problems, count, tone }) {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(PAGE);
  const hasMore = shown < problems.length;

  return (
    <Card>
      <Stack>
        {problems.slice(0, shown).map((problem) => (
          <Stack key={`${problem.line} ${problem.code}`} gap="xs">
            <Text variant="label" tone={tone}>
              {t('line', { line: problem.line })}
            </Text>
            <Text selectable>{problemText(problem)}</Text>
          </Stack>
        ))}
        {hasMore && <Button variant="ghost" label={t('showMore')} onPress={() => setShown(shown + PAGE)} />}
        {!hasMore && count > problems.length && (
          <Text tone="secondary">{t('notListed', { more: count - problems.length })}</Text>
        )}
      </Stack>
    </Card>
  );
}
