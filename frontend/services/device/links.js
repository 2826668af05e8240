import { Linking } from 'react-native';
import i18n from '@/services/i18n';
import { showToast } from '@/stores/feedback';

const SAFE_LINK = /^(https?|tel|mailto):/i;

/** Opens a web page, a phone number or an e-mail address. Links come from people, so other kinds are refused. */
export async function openLink(url) {
  const opened =
    SAFE_LINK.test(url) &&
    (await Linking.openURL(url).then(
      () => true,
      () => false,
    ));
  if (!opened) showToast(i18n.t('linkFailed'), { tone: 'danger' });
}

export const openSystemSettings = () => Linking.openSettings();
