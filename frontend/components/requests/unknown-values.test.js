import { render, screen } from '@testing-library/react-native';
import BoardCard from '@/components/requests-staff/BoardCard';
import StaffActions from '@/components/requests-staff/StaffActions';
import RequestHistory from '@/components/requests/RequestHistory';
import RequestRow from '@/components/requests/RequestRow';
import RequestSummary from '@/components/requests/RequestSummary';
import ResidentActions from '@/components/requests/ResidentActions';
import i18n, { startLanguage } from '@/services/i18n';

const AT = '2027-01-20T09:00:00.000Z';
const request = { id: 'r1', number: 7, category: 'lift', status: 'on_hold', photoKeys: [], createdAt: AT };

jest.useFakeTimers();
beforeAll(startLanguage);

test('a category, status and actor from a newer server are drawn neutrally, and offer no move', () => {
  render(
    <>
      {[RequestRow, RequestSummary, BoardCard, StaffActions, ResidentActions].map((Part, index) => (
        <Part key={index} request={request} />
      ))}
      <RequestHistory
        history={[{ kind: 'paused', status: 'on_hold', actor: 'robot', userId: 'u', at: AT }]}
      />
    </>,
  );
  expect(screen.getAllByText(i18n.t('unknownValue'))).toHaveLength(5);
  expect(screen.queryByText(/lift|on_hold|robot/)).toBeNull();
  expect(screen.queryByText(i18n.t('requests:moves.cancelled'))).toBeNull();
});
