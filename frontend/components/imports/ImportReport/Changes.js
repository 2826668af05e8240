import { useTranslation } from 'react-i18next';
import Findings from '@/components/imports/Findings';
import Chips from '@/components/ui/Chips';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';

const BILL_MODES = ['add', 'replace'];

function Consent({ kind, flow: { report, answers, answer } }) {
  const { t } = useTranslation('imports');
  if (kind === 'bills') {
    const mode = BILL_MODES.find((name) => answers[name]);
    return (
      <>
        <Chips
          label={t('bills.modeQuestion')}
          showLabel
          options={[...BILL_MODES, 'keep'].map((value) => ({ value, label: t(`bills.modes.${value}`) }))}
          value={mode ?? (answers.add === false ? 'keep' : null)}
          onChange={(value) => answer({ add: value === 'add', replace: value === 'replace' })}
        />
        {!mode && <Text tone="secondary">{t('bills.ifReplaced')}</Text>}
      </>
    );
  }
  const hasPhonesGone = answers.keepPhones || report.changeGroups.some(({ code }) => code === 'phone_gone');
  return (
    <>
      <SwitchRow
        label={t('applyChanges')}
        hint={t('applyChangesHint')}
        value={answers.replace}
        onChange={(replace) => answer({ replace })}
      />
      {answers.replace && hasPhonesGone && (
        <SwitchRow
          label={t('register.unlinkGone')}
          value={!answers.keepPhones}
          onChange={(unlink) => answer({ keepPhones: !unlink })}
        />
      )}
    </>
  );
}

/** What the file says differently from what is stored. Nothing of it changes until the manager agrees. */
export default function Changes({ kind, flow }) {
  const { t } = useTranslation('imports');
  const { report, answers, isDone } = flow;
  const isAgreed = answers.replace || answers.add;
  if (report.changeGroups.length === 0 && (isDone || !isAgreed)) return null;
  const outcome = isAgreed ? 'changesMade' : 'changesKept';
  return (
    <>
      <SectionHeading title={t(isDone ? outcome : 'changesTitle')} />
      {!isDone && <Consent kind={kind} flow={flow} />}
      <Findings groups={report.changeGroups} tone="warning" first={3} />
    </>
  );
}
