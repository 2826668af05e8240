import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LinkForm from '@/components/building/LinkForm';
import LinkRow from '@/components/building/LinkRow';
import Sheet from '@/components/modals/Sheet';
import OwnerChangeSheet from '@/components/money-staff/OwnerChangeSheet';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useUnlink } from '@/hooks/building/useLinks';

export default function LinkedPhones({ apartment, canChange }) {
  const { t } = useTranslation('building');
  const { residents } = apartment;
  const [editing, setEditing] = useState(null);
  const [isChangingOwner, setChangingOwner] = useState(false);
  const [hasOwnerLeft, setOwnerLeft] = useState(false);
  const unlink = useUnlink(apartment, () => setOwnerLeft(true));
  const close = () => setEditing(null);
  // A link whose phone was just corrected has left the list, while its form may still await the answer.
  const edited = residents.find(({ userId }) => userId === editing?.link?.userId) ?? editing?.link;
  const changeOwner = { label: t('owner.change'), onPress: () => setChangingOwner(true) };
  const offersChange = hasOwnerLeft && !residents.some(({ kind }) => kind === 'owner');

  return (
    <Stack gap="ms">
      <SectionHeading title={t('link.heading')} />
      {residents.length === 0 && <Text tone="secondary">{t('link.none')}</Text>}
      {residents.map((link) => (
        <LinkRow
          key={link.userId}
          link={link}
          canChange={canChange}
          onEdit={() => setEditing({ link })}
          onUnlink={() => unlink(link)}
        />
      ))}
      {offersChange && <Notice title={t('owner.question')} text={t('owner.offer')} action={changeOwner} />}
      {canChange && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('link.add')}
          onPress={() => setEditing({})}
        />
      )}
      {canChange && !offersChange && <Button variant="secondary" icon="key-outline" {...changeOwner} />}
      {editing && (
        <Sheet visible onClose={close} title={t(edited ? 'link.editTitle' : 'link.add')}>
          <LinkForm apartment={apartment} link={edited} onSaved={close} />
        </Sheet>
      )}
      {isChangingOwner && <OwnerChangeSheet apartment={apartment} onClose={() => setChangingOwner(false)} />}
    </Stack>
  );
}
