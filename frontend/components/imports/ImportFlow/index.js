import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import FileGuide from '@/components/imports/FileGuide';
import FileLayout from '@/components/imports/FileLayout';
import ImportReport from '@/components/imports/ImportReport';
import Questions from '@/components/imports/Questions';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import { useImport } from '@/hooks/imports/useImport';
import { errorText } from '@/services/format';
import { isRevocable, refusalText } from '@/services/imports';
import { goBack } from '@/services/navigation';
import { useConnection } from '@/stores/connection';

function Failure({ failure: { step, error }, onRetry }) {
  const { t } = useTranslation('imports');
  const refusal = refusalText(error);
  if (step === 'confirm' && !refusal) {
    return (
      <Notice
        tone="danger"
        title={t('interruptedTitle')}
        text={`${errorText(error)} ${t('interruptedText')}`}
      />
    );
  }
  const retry = step === 'preview' && !refusal ? { label: t('retry'), onPress: onRetry } : undefined;
  return <Notice tone="danger" title={t('refusedTitle')} text={refusal ?? errorText(error)} action={retry} />;
}

/** What the footer offers once a file is read, if anything. */
function nextStepOf(kind, { report, isDone, toStore, isPreviewing, isConfirming, confirm }, online, t) {
  if (report?.unmatched > 0 && (isDone || toStore === 0))
    return {
      label: t('payments.assign'),
      icon: 'arrow-forward',
      onPress: () => router.replace('/staff/unmatched-payments'),
    };
  if (isDone) return { label: t('done'), onPress: goBack };
  if (toStore === 0) return null;
  const label = t(`${kind}.confirm`, { count: toStore });
  return {
    label,
    icon: 'checkmark',
    busy: isPreviewing || isConfirming,
    disabled: !online,
    onPress: confirm,
  };
}

/** The screen of any import: pick a file, answer what is unclear, check the preview, confirm. */
export default function ImportFlow({ kind }) {
  const { t } = useTranslation('imports');
  const online = useConnection((connection) => connection.online);
  const flow = useImport(kind);
  const { picked, report, questions, layout, failure, isDone, wasStale } = flow;
  const scrollRef = useRef(null);
  const isAsking = Boolean(questions);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [picked, isAsking, isDone, wasStale, failure]);

  // A result left underneath would still say that the file is stored after it was taken back.
  const openLoadedFiles = () => router[isDone ? 'replace' : 'push']('/staff/loaded-files');
  const nextStep = nextStepOf(kind, flow, online, t);
  const chooseProps = {
    label: t(picked ? 'chooseAnother' : 'choose'),
    icon: 'document-attach',
    variant: nextStep || isAsking || report?.changed > 0 ? 'secondary' : undefined,
    busy: !nextStep && flow.isPreviewing,
    disabled: !online || flow.isConfirming,
    onPress: flow.choose,
  };

  return (
    <Screen
      title={t(`${kind}.title`)}
      subtitle={picked?.name}
      scrollRef={scrollRef}
      footer={<Button {...(nextStep ?? chooseProps)} />}
    >
      {failure && <Failure failure={failure} onRetry={flow.previewAgain} />}
      {!online && <Notice tone="warning" text={t('offline')} />}
      {wasStale && (
        <Notice tone="danger" title={t('staleTitle')} text={flow.toStore > 0 ? t('staleText') : undefined} />
      )}
      {questions && <Questions kind={kind} flow={flow} />}
      {report && <ImportReport kind={kind} flow={flow} />}
      {layout && <FileLayout kind={kind} flow={flow} />}
      {!layout && !report && <FileGuide kind={kind} />}
      {isRevocable(kind) && (isDone || !picked) && (
        <ListRow icon="arrow-undo" title={t('takeBack')} onPress={openLoadedFiles} />
      )}
      {nextStep && <Button {...chooseProps} />}
    </Screen>
  );
}
