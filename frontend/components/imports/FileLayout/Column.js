import { COLUMN_ROLES, METER_COLUMN_ROLES } from '@ras/rules/imports';
import { METER_TYPES } from '@ras/rules/meter-kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { meterName, readAsName, roleName } from '@/services/imports';

function RoleSheet({ kind, title, samples, readAs, onChoose, onClose }) {
  const { t } = useTranslation('imports');
  const [firstRole, firstMeter = ''] = readAs?.split('.') ?? [];
  const [role, setRole] = useState(firstRole);
  const [meter, setMeter] = useState(firstMeter);
  const isOfMeter = COLUMN_ROLES[kind].includes('meter') && METER_COLUMN_ROLES.includes(role);
  const choose = () => onChoose(isOfMeter && meter ? `${role}.${meter}` : role);

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('readSo')} disabled={!role} onPress={choose} />}
    >
      <Text tone="secondary">{samples}</Text>
      <Chips
        label={t('readAs')}
        showLabel
        options={COLUMN_ROLES[kind].map((value) => ({ value, label: roleName(value) }))}
        value={role}
        onChange={setRole}
      />
      {isOfMeter && (
        <Chips
          label={t('whichMeter')}
          showLabel
          options={['', ...METER_TYPES].map((value) => ({
            value,
            label: value ? meterName(value) : t('meterOfRow'),
          }))}
          value={meter}
          onChange={setMeter}
        />
      )}
    </Sheet>
  );
}

/** A column's whole heading, a few of its values and what it was read as, which a tap changes. */
export default function Column({ kind, column: { number, heading, samples, readAs }, onAnswer }) {
  const { t } = useTranslation('imports');
  const [isOpen, setOpen] = useState(false);
  const title = heading || t('unnamedColumn', { number });
  const values = samples.join(' · ') || t('emptyColumn');
  const tone = { null: 'warning', skip: 'secondary' }[readAs] ?? 'brand';

  function choose(chosen) {
    setOpen(false);
    onAnswer({ columns: { [number]: chosen } });
  }

  return (
    <>
      <ListRow title={title} subtitle={values} onPress={() => setOpen(true)}>
        <Text variant="smallLabel" tone={tone}>
          {readAs ? readAsName(readAs) : t('chooseRole')}
        </Text>
      </ListRow>
      {isOpen && (
        <RoleSheet
          {...{ kind, title, readAs }}
          samples={values}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
