import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import FileGuide from '@/components/imports/FileGuide';
import ImportReport from '@/components/imports/ImportReport';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import { useImport } from '@/hooks/imports/useImport';
import { errorText } from '@/services/format';
import { refusalText } from '@/services/imports';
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

/** The screen of one import, `bills` or `register`: pick a file, check its preview, confirm. */
export default function ImportFlow({ kind }) {
  const { t } = useTranslation('imports');
  const online = useConnection((connection) => connection.online);
  const flow = useImport(kind);
  const { picked, report, failure, running, isDone, toStore } = flow;
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [report, failure]);

  const chooseProps = {
    label: t(picked ? 'chooseAnother' : 'choose'),
    icon: 'document-attach',
    busy: running === 'preview',
    disabled: !online || running === 'confirm',
    onPress: flow.choose,
  };
  const confirmProps = toStore > 0 && {
    label: t(`${kind}.confirm`, { count: toStore }),
    icon: 'checkmark',
    busy: running === 'confirm',
    disabled: !online,
    onPress: flow.confirm,
  };
  const nextStep = isDone ? { label: t('done'), onPress: goBack } : confirmProps;

  return (
    <Screen
      title={t(`${kind}.title`)}
      subtitle={picked?.name}
      scrollRef={scrollRef}
      footer={<Button {...(nextStep || chooseProps)} />}
    >
      {failure && <Failure failure={failure} onRetry={flow.previewAgain} />}
      {!online && <Notice tone="warning" text={t('offline')} />}
      {report ? <ImportReport kind={kind} flow={flow} /> : <FileGuide kind={kind} />}
      {nextStep && <Button variant="secondary" {...chooseProps} />}
    </Screen>
  );
}
