import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ProblemList from '@/components/imports/ProblemList';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { problemText } from '@/services/imports';
import Summary from './Summary';

const isChangedBill = ({ code }) => code === 'bill_changed';

function Verdict({ kind, report, isDone }) {
  const { t } = useTranslation('imports');
  if (isDone && report.errorCount > 0) {
    return <Notice tone="warning" title={t(`${kind}.done`)} text={t('doneWithProblems')} />;
  }
  if (isDone) return <Notice tone="brand" title={t(`${kind}.done`)} text={t(`${kind}.doneText`)} />;
  if (report.imported > 0 || report.changed > 0)
    return <Notice title={t('previewTitle')} text={t('previewText')} />;
  if (report.errorCount > 0) return <Notice tone="warning" text={t('onlyProblems')} />;
  return <Notice text={t('nothingNew')} />;
}

/** What a file holds: the preview before it is confirmed, and the result after. */
export default function ImportReport({ kind, flow: { report, isDone, running, replace, setReplace } }) {
  const { t } = useTranslation('imports');
  const { errors, errorCount, warnings, ignoredHeadings, changed = 0 } = report;
  const problemCount = errorCount - changed;

  return (
    <>
      <View role="status">
        <Verdict kind={kind} report={report} isDone={isDone} />
      </View>
      {!isDone &&
        warnings.map((warning) => <Notice key={warning.code} tone="warning" text={problemText(warning)} />)}
      <Summary kind={kind} report={report} problemCount={problemCount} />
      {ignoredHeadings.length > 0 && (
        <Text tone="secondary">{t('ignoredHeadings', { headings: ignoredHeadings.join('; ') })}</Text>
      )}
      {changed > 0 && (
        <>
          <SectionHeading title={t(isDone ? 'keptTitle' : 'changedTitle')} />
          {!isDone && (
            <SwitchRow
              label={t('replaceChanged')}
              hint={t('replaceChangedHint')}
              value={replace}
              onChange={setReplace}
              disabled={Boolean(running)}
            />
          )}
          <ProblemList problems={errors.filter(isChangedBill)} count={changed} tone="warning" />
        </>
      )}
      {problemCount > 0 && (
        <>
          <SectionHeading title={t('problemsTitle')} />
          <Text tone="secondary">{t(`${kind}.problemsText`)}</Text>
          <ProblemList
            problems={errors.filter((error) => !isChangedBill(error))}
            count={problemCount}
            tone="danger"
          />
        </>
      )}
    </>
  );
}
