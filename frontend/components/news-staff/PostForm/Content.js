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
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { openBlanks } from '@/services/news/draft';
import { lookOf } from '@/services/news/words';
import styles from './styles';

function Blanks({ form }) {
  const { t } = useTranslation('newsStaff');
  const { answers } = form.values;
  const blanks = openBlanks(form.values);
  if (blanks.length === 0) return null;
  return (
    <Card>
      <Text variant="label">{t('fields.answers')}</Text>
      {blanks.map((blank) => (
        <Field
          key={blank}
          label={`[${blank}]`}
          value={answers[blank]}
          onChangeText={(answer) => form.change({ answers: { ...answers, [blank]: answer } })}
          error={form.errorOf('answers') && !answers[blank].trim() ? t('required') : undefined}
        />
      ))}
    </Card>
  );
}

export default function Content({ editor }) {
  const { t } = useTranslation('newsStaff');
  const { form, post, draftKey, doubt } = editor;
  const { values, change } = form;
  const text = (name, limit) => ({
    label: t(`fields.${name}`),
    value: values[name],
    limit,
    onChangeText: (value) => change({ [name]: value }),
    error: form.errorOf(name),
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
        value={values.kind}
        onChange={(kind) => change({ kind })}
      />
      <Field {...text('title', LIMITS.postTitle)} />
      <Field {...text('body', LIMITS.postBody)} multiline inputStyle={styles.body} />
      <Blanks form={form} />
      {values.kind === 'outage' && (
        <Chips
          showLabel
          label={t('fields.service')}
          options={OUTAGE_SERVICES.map((value) => ({ value, label: t(`news:outage.${value}.name`) }))}
          value={values.service}
          onChange={(service) => change({ service })}
          error={form.errorOf('service') && t('problems.no_service')}
        />
      )}
      {values.kind !== 'notice' && <MomentField form={form} name="startsAt" />}
      {values.kind === 'outage' && <MomentField form={form} name="endsAt" />}
      {doubt && <Notice tone="warning" text={doubt} />}
      {values.imageKey ? (
        <Stack row>
          <PhotoThumb photoKey={values.imageKey} />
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
          id={draftKey}
          returnTo={post && `/staff/news/edit?id=${post.id}`}
          value={values.photos}
          onChange={(photos) => change({ photos })}
        />
      )}
    </>
  );
}
