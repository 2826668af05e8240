import { formatPhone } from '@ras/rules/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LinkForm from '@/components/building/LinkForm';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useUnlink } from '@/hooks/building/useLinks';
import { formatDate } from '@/services/format';

export default function LinkedPhones({ apartment, canChange }) {
  const { t } = useTranslation('building');
  const [linking, setLinking] = useState(false);
  const unlink = useUnlink(apartment);
  const close = () => setLinking(false);
  return (
    <Stack gap="ms">
      <SectionHeading title={t('link.heading')} />
      {apartment.residents.length === 0 && <Text tone="secondary">{t('link.none')}</Text>}
      {apartment.residents.map((resident) => (
        <ListRow
          key={resident.userId}
          icon="person"
          tone="info"
          title={formatPhone(resident.phone)}
          subtitle={t('link.since', {
            kind: t(`kinds.${resident.kind}`),
            date: formatDate(resident.linkedAt),
          })}
          trailing={
            canChange && (
              <IconButton
                icon="person-remove-outline"
                tone="danger"
                label={t('unlink.label', { phone: formatPhone(resident.phone) })}
                onPress={() => unlink(resident)}
              />
            )
          }
        />
      ))}
      {canChange && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('link.add')}
          onPress={() => setLinking(true)}
        />
      )}
      <Sheet visible={linking} onClose={close} title={t('link.add')}>
        <LinkForm apartment={apartment} onSaved={close} />
      </Sheet>
    </Stack>
  );
}
