import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { errorText } from '@/services/format';
import { saveExample } from '@/services/imports';
import { showToast } from '@/stores/feedback';

export default function FileGuide({ kind }) {
  const { t } = useTranslation('imports');
  const download = () => saveExample(kind).catch((error) => showToast(errorText(error), { tone: 'danger' }));

  return (
    <>
      <SectionHeading title={t('guideTitle')} />
      <Card gradient>
        <Stack>
          <Text>{t(`${kind}.intro`)}</Text>
          {['required', 'optional'].map((group) => (
            <Stack key={group} gap="xs">
              <Text variant="small" tone="secondary">
                {t(`${group}Columns`)}
              </Text>
              <Text variant={group === 'required' ? 'label' : 'body'}>{t(`${kind}.${group}`)}</Text>
            </Stack>
          ))}
          <Button variant="secondary" icon="download" label={t('downloadExample')} onPress={download} />
        </Stack>
      </Card>
      <Notice tone="neutral">
        <Stack gap="sm">
          {[...t(`${kind}.notes`, { returnObjects: true }), t('checkFirst')].map((note) => (
            <Text key={note}>{note}</Text>
          ))}
        </Stack>
      </Notice>
    </>
  );
}
