import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { billChangeTexts, problemText } from '@/services/imports';

const LINES_NAMED = 8;

function Finding({ finding, tone }) {
  const { t } = useTranslation('imports');
  return (
    <Stack gap="xs">
      <Text variant="label" tone={tone}>
        {t('line', { line: finding.line })}
      </Text>
      <Text selectable>{problemText(finding)}</Text>
      {finding.changes &&
        billChangeTexts(finding.changes).map((text, at) => (
          <Text key={at} tone="secondary">
            {text}
          </Text>
        ))}
    </Stack>
  );
}

/** One cause: its first few cases, and the rest on request. The server lists only so many; `count` has them all. */
function Cause({ group: { items, count }, tone, first }) {
  const { t } = useTranslation('imports');
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? items : items.slice(0, first);
  const rest = [...new Set(items.slice(first).map(({ line }) => line))];
  const lines = rest.slice(0, LINES_NAMED).join(', ') + (rest.length > LINES_NAMED ? '…' : '');

  return (
    <Card>
      <Stack>
        {shown.map((finding, at) => (
          <Finding key={at} finding={finding} tone={tone} />
        ))}
        {count > shown.length && (
          <Text tone="secondary">
            {t(isOpen ? 'notListed' : 'likewise', { more: count - shown.length, lines })}
          </Text>
        )}
        {shown.length < items.length && (
          <Button variant="ghost" label={t('showMore')} onPress={() => setOpen(true)} />
        )}
      </Stack>
    </Card>
  );
}

export default function Findings({ groups, tone, first = 2 }) {
  return groups.map((group) => (
    <Cause key={`${group.code} ${group.column}`} group={group} tone={tone} first={first} />
  ));
}
