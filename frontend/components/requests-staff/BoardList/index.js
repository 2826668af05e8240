import { useTranslation } from 'react-i18next';
import BoardCard from '@/components/requests-staff/BoardCard';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import { useBoard } from '@/hooks/requests/useRequests';

// The key stops a recycled row from carrying one request's busy button to another.
const renderCard = ({ item }) => <BoardCard key={item.id} request={item} />;

export default function BoardList({ status }) {
  const { t } = useTranslation('requestsStaff');
  return (
    <PagedList
      query={useBoard(status)}
      renderItem={renderCard}
      empty={<EmptyState icon="checkmark-done" title={t('board.empty')} text={t(`board.hints.${status}`)} />}
    />
  );
}
