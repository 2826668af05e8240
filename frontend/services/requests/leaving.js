import { getJson } from '../http';
import i18n from '../i18n';

/** What someone about to delete their account must know of their open requests, or '' if they have none. */
export async function openRequestsWarning() {
  const { numbers } = await getJson('/me/open-requests');
  if (numbers.length === 0) return '';
  return i18n.t('requests:leaving', { numbers: numbers.join(', ') });
}
