import { render, screen } from '@testing-library/react-native';
import i18n, { startLanguage } from '@/services/i18n';
import LinkRow from '.';

beforeAll(() => startLanguage().then(() => i18n.changeLanguage('en')));

test('a kind of link that this app does not know is drawn in neutral words', () => {
  render(<LinkRow link={{ phone: '+79123456789', kind: 'heir', linkedAt: '2027-01-20T09:00:00.000Z' }} />);
  expect(screen.getByText(/^Other since 20 January/)).toBeOnTheScreen();
});
