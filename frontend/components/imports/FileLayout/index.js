import { defaultStatedOn } from '@ras/rules/bill';
import { useTranslation } from 'react-i18next';
import Choice from '@/components/imports/Choice';
import MonthChoice from '@/components/imports/Choice/MonthChoice';
import DateField from '@/components/ui/DateField';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import Column from './Column';

/** How the file was read. All of it can be changed; what is being asked stands among the questions instead. */
export default function FileLayout({ kind, flow: { layout, report, questions = [], answers, answer } }) {
  const { t } = useTranslation('imports');
  const today = useToday();
  const isAsked = (code) => questions.some((question) => question.code === code);
  const choices = [
    { name: 'sheet', value: layout.sheet, options: layout.sheets },
    { name: 'house', value: layout.house, options: layout.houses },
    { name: 'unit', value: isAsked('ask_unit') ? null : layout.unit },
    { name: 'benefit', value: layout.benefit },
    { name: 'future', value: answers.future },
  ].filter(({ value }) => value);
  const columns = layout.columns.filter(({ readAs }) => readAs);
  if (choices.length + columns.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('layoutTitle')} />
      <Text tone="secondary">{t(layout.isRemembered ? 'layoutRemembered' : 'layoutText')}</Text>
      {choices.map((choice) => (
        <Choice key={choice.name} {...choice} showLabel onAnswer={answer} />
      ))}
      {layout.month && !isAsked('ask_future') && <MonthChoice value={layout.month} onAnswer={answer} />}
      {report?.statedBalances > 0 && (
        <DateField
          label={t('statedOn')}
          hint={t('statedOnHint')}
          value={answers.statedOn ?? defaultStatedOn(report.lastMonth, today)}
          max={today}
          onChange={(statedOn) => statedOn && statedOn <= today && answer({ statedOn })}
        />
      )}
      <Stack gap="sm">
        {columns.map((column) => (
          <Column key={column.number} kind={kind} column={column} onAnswer={answer} />
        ))}
      </Stack>
    </>
  );
}
