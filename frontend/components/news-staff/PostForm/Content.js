import { LIMITS } from '@ras/rules/limits';
import { OUTAGE_SERVICES, POST_KINDS } from '@ras/rules/news';
import { useTranslation } from 'react-i18next';
import MomentField from '@/components/news-staff/MomentField';
import PhotoPicker from '@/components/photos/PhotoPicker';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Chips from '@/components/ui/Chips';
import Field from '@/components/ui/Field';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { openBlanks } from '@/services/news/draft';
import { lookOf } from '@/services/news/words';
import styles from './styles';

function Blanks({ editor: { form, change, problems } }) {
  const { t } = useTranslation('newsStaff');
  const blanks = openBlanks(form);
  if (blanks.length === 0) return null;
  return (
    <Card>
      <Text variant="label">{t('fields.answers')}</Text>
      {blanks.map((blank) => (
        <Field
          key={blank}
          label={`[${blank}]`}
          value={form.answers[blank]}
          onChangeText={(answer) => change({ answers: { ...form.answers, [blank]: answer } })}
          error={problems.answers && !form.answers[blank].trim() ? t('required') : undefined}
        />
      ))}
    </Card>
  );
}

export default function Content({ editor, postId }) {
  const { t } = useTranslation('newsStaff');
  const { form, change, problems } = editor;
  const moment = (name) => ({
    name,
    value: form[name],
    problem: problems[name],
    onChange: (value) => change({ [name]: value }),
  });
  const text = (name, limit) => ({
    label: t(`fields.${name}`),
    value: form[name],
    limit,
    onChangeText: (value) => change({ [name]: value }),
    error: problems[name] && t(`problems.${problems[name]}`, { limit }),
  });

  return (
    <>
      <Chips
        label={t('fields.kind')}
        options={POST_KINDS.map((kind) => ({
          value: kind,
          label: t(`news:kinds.${kind}`),
          icon: lookOf({ kind }).icon,
        }))}
        value={form.kind}
        onChange={(kind) => change({ kind })}
      />
      <Field {...text('title', LIMITS.postTitle)} />
      <Field {...text('body', LIMITS.postBody)} multiline inputStyle={styles.body} />
      <Blanks editor={editor} />
      {form.kind === 'outage' && (
        <Chips
          showLabel
          label={t('fields.service')}
          options={OUTAGE_SERVICES.map((value) => ({ value, label: t(`news:outage.${value}.name`) }))}
          value={form.service}
          onChange={(service) => change({ service })}
          error={problems.service && t('problems.no_service')}
        />
      )}
      {form.kind !== 'notice' && <MomentField {...moment('startsAt')} />}
      {form.kind === 'outage' && <MomentField {...moment('endsAt')} />}
      {form.imageKey ? (
        <Stack row>
          <PhotoThumb photoKey={form.imageKey} />
          <Button
            variant="secondary"
            compact
            icon="trash-outline"
            label={t('photos:remove')}
            onPress={() => change({ imageKey: null })}
          />
        </Stack>
      ) : (
        <PhotoPicker
          id={editor.draftId}
          returnTo={postId && `/staff/news/edit?id=${postId}`}
          value={form.photos}
          onChange={(photos) => change({ photos })}
        />
      )}
    </>
  );
}
