import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import QrCode from '@/components/ui/QrCode';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { appAddress } from '@/services/building/address';
import { invitationPoster, invitationText } from '@/services/building/invitation';
import { copyText } from '@/services/device/clipboard';
import { printHtml } from '@/services/device/sharing';
import styles from './styles';

/** The poster and the message, with whatever would keep residents from following them. */
export default function Invitation({ reach }) {
  const { t } = useTranslation('building');
  const { settings } = useMe().data;
  const address = appAddress(settings);
  const printing = useAction({ run: async () => void (await printHtml(invitationPoster(settings))) });
  const copying = useAction({ run: () => copyText(invitationText(settings)).then(() => t('invite.copied')) });
  const ofServer = [
    reach?.textsSetUp === false && t('invite.noTexts'),
    !address.startsWith('https:') && t('invite.noAddress'),
  ].filter(Boolean);
  const obstacles = [
    reach?.withPhone === 0 && t('invite.noPhones'),
    ofServer.length > 0 && [...ofServer, t('invite.askOperator')].join(' '),
  ].filter(Boolean);

  return (
    <>
      {obstacles.length > 0 && (
        <Notice tone="warning" title={t('invite.notReady')}>
          {obstacles.map((text) => (
            <Text key={text}>{text}</Text>
          ))}
        </Notice>
      )}
      <Card gradient>
        <Text>{t('invite.text')}</Text>
        <View style={styles.code}>
          <QrCode text={address} label={t('invite.code')} size={160} />
        </View>
        <Button icon="print-outline" label={t('invite.print')} onPress={() => printing.start()} />
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={() => copying.start()}
        />
      </Card>
    </>
  );
}
