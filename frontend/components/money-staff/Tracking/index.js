import { addMonths } from '@ras/rules/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import MonthField from '@/components/money-staff/MonthField';
import FormActions from '@/components/ui/FormActions';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import SwitchRow from '@/components/ui/SwitchRow';
import { trackingText, useTracking, useTrackingForm } from '@/hooks/money-staff/useTracking';
import { useToday } from '@/hooks/useToday';

function TrackingSheet({ tracking, onClose }) {
  const { t } = useTranslation('moneyStaff');
  const today = useToday();
  const form = useTrackingForm(tracking, onClose);
  return (
    <Sheet visible title={t('tracking.title')} onClose={onClose}>
      {!tracking.tracked && <Notice tone="warning" text={t('tracking.byHand')} />}
      <SwitchRow
        label={t('tracking.allMonths')}
        hint={t('tracking.allHint')}
        value={form.values.allMonths}
        onChange={(allMonths) => form.setFieldValue('allMonths', allMonths)}
      />
      {!form.values.allMonths && (
        <MonthField
          form={form}
          name="fromMonth"
          label={t('tracking.month')}
          hint={t('tracking.hint')}
          last={addMonths(today, 1)}
        />
      )}
      <FormActions form={form} />
    </Sheet>
  );
}

/** Says from which month payments are tracked, and opens to change it. */
export default function Tracking() {
  const { t } = useTranslation('moneyStaff');
  const [editing, setEditing] = useState(false);
  return (
    <QueryState query={useTracking()}>
      {(tracking) => (
        <>
          <ListRow
            icon="calendar"
            title={t('tracking.title')}
            subtitle={tracking.tracked ? trackingText(t, tracking.fromMonth) : t('tracking.off')}
            onPress={() => setEditing(true)}
          />
          {editing && <TrackingSheet tracking={tracking} onClose={() => setEditing(false)} />}
        </>
      )}
    </QueryState>
  );
}
