import { DOCUMENT_LIMITS } from '@ras/rules/news-input';
import { useTranslation } from 'react-i18next';
import DocumentRow from '@/components/news/DocumentRow';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';

export default function Documents({ form, picker }) {
  const { t } = useTranslation('newsStaff');
  const { files } = form.values;
  const remove = (file) => form.change({ files: files.filter(({ key }) => key !== file.key) });
  return (
    <Stack gap="sm">
      {files.map((file) => (
        <DocumentRow
          key={file.key}
          file={file}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('documents.remove', { name: file.name })}
              onPress={() => remove(file)}
            />
          }
        />
      ))}
      {picker.problem && <Notice tone="danger" text={picker.problem} />}
      <Button
        variant="secondary"
        icon="attach"
        label={t('documents.add')}
        busy={picker.isUploading}
        disabled={files.length >= DOCUMENT_LIMITS.perPost}
        onPress={picker.pick}
      />
      <Text variant="small" tone="secondary">
        {t('documents.limits')}
      </Text>
    </Stack>
  );
}
