import { REQUEST_STATUSES, OPEN_STATUSES } from '@ras/rules/requests';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BoardColumns from '@/components/requests-staff/BoardColumns';
import BoardList from '@/components/requests-staff/BoardList';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import Screen from '@/components/ui/Screen';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useBoard } from '@/hooks/requests/useRequests';

const COLUMN_WIDTH = 300;

export default function RequestBoard() {
  const { t } = useTranslation('requestsStaff');
  const [status, setStatus] = useState('new');
  const atDesk = useColumnCount(COLUMN_WIDTH) >= OPEN_STATUSES.length;
  const counts = useBoard('new').data?.pages[0].counts;
  const inColumns = atDesk && OPEN_STATUSES.includes(status);

  const groups = REQUEST_STATUSES.map((value) => ({
    value,
    label: t(`board.groups.${value}`),
    count: counts?.[value],
  }));
  const closedGroups = groups.filter(({ value }) => !OPEN_STATUSES.includes(value));

  return (
    <Screen
      wide={atDesk}
      scroll={false}
      title={t('board.title')}
      action={{ icon: 'search', label: t('find.title'), onPress: () => router.push('/staff/requests/find') }}
      footer={
        <Button
          icon="add"
          label={t('requests:form.title')}
          onPress={() => router.push('/staff/requests/new')}
        />
      }
    >
      <Chips
        scroll
        label={t('board.status')}
        options={atDesk ? [{ value: 'new', label: t('board.open') }, ...closedGroups] : groups}
        value={inColumns ? 'new' : status}
        onChange={setStatus}
      />
      {inColumns ? <BoardColumns counts={counts} /> : <BoardList key={status} status={status} />}
    </Screen>
  );
}
