import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import { TEMPLATES, templateValues } from '@/services/news/draft';
import { lookOf } from '@/services/news/words';
import { confirm } from '@/stores/feedback';

export default function Templates({ form }) {
  const { t } = useTranslation('newsStaff');
  const [open, setOpen] = useState(false);

  async function apply(name) {
    const question = {
      title: t('replace.title'),
      message: t('replace.message'),
      confirmLabel: t('replace.confirm'),
    };
    if ((form.values.title || form.values.body) && !(await confirm(question))) return;
    form.change(
      templateValues(name, { title: t(`templates.${name}.title`), body: t(`templates.${name}.body`) }),
    );
    setOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('useTemplate')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('templatesTitle')}>
        {Object.entries(TEMPLATES).map(([name, template]) => {
          const { icon, tone } = lookOf(template);
          return (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`templates.${name}.title`)}
              onPress={() => apply(name)}
            />
          );
        })}
      </Sheet>
    </>
  );
}
