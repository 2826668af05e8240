import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useLoads, useTakingBack } from '@/hooks/money-staff/useAccounts';
import { formatDate, formatDateTime, formatMonth } from '@/services/format';

function LoadedFile({ load }) {
  const { t } = useTranslation('moneyStaff');
  const { start, busy } = useTakingBack();
  const format = load.kind === 'bills' ? formatMonth : formatDate;
  const period = [...new Set([load.first, load.last])].map((day) => format(day)).join(' – ');
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading">
          {t([`loads.kinds.${load.kind}`, 'unknownValue'], { number: load.count })}
        </Text>
        <Text>{period}</Text>
        <Text variant="small" tone="secondary">
          {[load.fileName, formatDateTime(load.createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Button variant="danger" label={t('loads.takeBack')} busy={busy} onPress={() => start(load)} />
    </Card>
  );
}

const renderLoad = ({ item }) => <LoadedFile load={item} />;

export default function LoadedFiles() {
  const { t } = useTranslation('moneyStaff');
  return (
    <Screen title={t('loads.title')} scroll={false}>
      <PagedList
        query={useLoads()}
        renderItem={renderLoad}
        empty={<EmptyState icon="documents" title={t('loads.empty')} text={t('loads.emptyText')} />}
      />
    </Screen>
  );
}
