import { formatPhone } from '@ras/rules/phone';
import { isManager } from '@ras/rules/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RoleSheet from '@/components/building/RoleSheet';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useStaffList } from '@/hooks/building/useRoles';
import { listItems } from '@/services/cache';
import { useSession } from '@/stores/session';

export default function Roles() {
  const { t } = useTranslation('building');
  const userId = useSession((session) => session.userId);
  const query = useStaffList();
  const [editing, setEditing] = useState(null);
  const edited =
    editing && (listItems(query.data).find(({ id }) => id === editing.person?.id) ?? editing.person);
  return (
    <Screen
      scroll={false}
      title={t('staff.title')}
      footer={<Button icon="add" label={t('staff.add')} onPress={() => setEditing({})} />}
    >
      <PagedList
        query={query}
        renderItem={({ item: person }) => (
          <ListRow
            icon={isManager(person.role) ? 'shield-checkmark' : 'headset'}
            tone={isManager(person.role) ? 'brand' : 'info'}
            title={formatPhone(person.phone)}
            subtitle={[
              t([`roles.${person.role}`, 'unknownValue']),
              !person.hasSignedIn && t('link.neverSignedIn'),
            ]
              .filter(Boolean)
              .join(' · ')}
            meta={person.id === userId && t('staff.you')}
            onPress={() => setEditing({ person })}
          />
        )}
      />
      {editing && <RoleSheet person={edited} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
