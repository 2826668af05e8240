import { devicesOf } from '@ras/rules/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CorrectionSheet from '@/components/meters-staff/CorrectionSheet';
import HistorySheet from '@/components/meters-staff/HistorySheet';
import MeterCard from '@/components/meters-staff/MeterCard';
import MeterSheet from '@/components/meters-staff/MeterSheet';
import ReplacementSheet from '@/components/meters-staff/ReplacementSheet';
import QueryState from '@/components/ui/QueryState';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useIsManager } from '@/hooks/useIsManager';
import { useApartmentMeters } from '@/hooks/meters-staff/useApartmentMeters';
import { meterTitle } from '@/services/meters/words';

const SHEETS = {
  history: HistorySheet,
  correct: CorrectionSheet,
  replace: ReplacementSheet,
  edit: MeterSheet,
};

/** An apartment's meters for staff. A manager can also add, edit, correct and replace them. */
export default function ApartmentMeters({ apartmentId }) {
  const { t } = useTranslation('metersStaff');
  const isManager = useIsManager();
  const query = useApartmentMeters(apartmentId);
  const [{ action, meterId, replacement }, setOpen] = useState({});
  const meters = query.data?.items ?? [];
  // A list that the first release kept has no versions, and is being fetched again.
  const chosen = meters.find(({ id, version }) => id === meterId && version);
  const OpenSheet = (chosen || !meterId) && SHEETS[action];
  const add = { label: t('meter.add'), icon: 'add', onPress: () => setOpen({ action: 'edit' }) };

  const card = (meter) => {
    const name = meterTitle(meter, meters);
    return (
      <MeterCard
        key={meter.id}
        {...{ meter, name }}
        actions={isManager ? Object.keys(SHEETS) : ['history']}
        onAction={(pressed) => setOpen({ action: pressed, meterId: meter.id })}
      />
    );
  };

  return (
    <Stack>
      <SectionHeading title={t('meter.heading')} action={isManager ? add : undefined} />
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            devicesOf(items).flat().map(card)
          ) : (
            <Text tone="secondary">{t(isManager ? 'meter.noneYet' : 'meter.noneAskManager')}</Text>
          )
        }
      </QueryState>
      {OpenSheet && (
        <OpenSheet
          {...{ apartmentId, replacement }}
          meter={chosen}
          name={chosen && meterTitle(chosen, meters)}
          onMendReplacement={(entry) => setOpen({ action: 'replace', meterId, replacement: entry })}
          onClose={() => setOpen({})}
        />
      )}
    </Stack>
  );
}
