import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Findings from '@/components/imports/Findings';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { problemText } from '@/services/imports';
import Changes from './Changes';
import Summary from './Summary';

function Verdict({ kind, flow: { report, isDone, toStore, failure }, hasProblems }) {
  const { t } = useTranslation('imports');
  // The file may be stored by now, whatever its preview said.
  if (failure?.step === 'confirm') return null;
  if (isDone && hasProblems)
    return <Notice tone="warning" title={t(`${kind}.done`)} text={t('doneWithProblems')} />;
  if (isDone) return <Notice tone="brand" title={t(`${kind}.done`)} text={t(`${kind}.doneText`)} />;
  if (toStore > 0 || report.changed > 0) return <Notice title={t('previewTitle')} text={t('previewText')} />;
  return hasProblems && !report.unchanged ? (
    <Notice tone="warning" text={t('onlyProblems')} />
  ) : (
    <Notice text={t('nothingNew')} />
  );
}

/** What a file holds: the preview before it is confirmed, and the result after. */
export default function ImportReport({ kind, flow }) {
  const { t } = useTranslation('imports');
  const { report, isDone } = flow;
  // For scripts, a bill that waits for an answer is an error too. Here it stands among the changes.
  const problems = report.errorGroups.filter(({ code }) => code !== 'bill_changed');
  const problemCount = problems.reduce((sum, { count }) => sum + count, 0);

  return (
    <>
      <View role="status">
        <Verdict kind={kind} flow={flow} hasProblems={problemCount > 0} />
      </View>
      {!isDone &&
        report.warnings.map((warning) => (
          <Notice key={warning.code} tone="warning" text={problemText(warning)} />
        ))}
      <Summary kind={kind} report={report} problemCount={problemCount - (report.unmatched ?? 0)} />
      <Changes kind={kind} flow={flow} />
      {problemCount > 0 && (
        <>
          <SectionHeading title={t('problemsTitle')} />
          <Text tone="secondary">{t(`${kind}.problemsText`)}</Text>
          <Findings groups={problems} tone="danger" />
        </>
      )}
      {report.noteGroups.length > 0 && (
        <>
          <SectionHeading title={t('notesTitle')} />
          {kind === 'readings' && <Text tone="secondary">{t('readings.notesText')}</Text>}
          <Findings groups={report.noteGroups} tone="warning" />
        </>
      )}
    </>
  );
}
