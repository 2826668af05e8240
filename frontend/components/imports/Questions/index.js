import { useTranslation } from 'react-i18next';
import Choice from '@/components/imports/Choice';
import MonthChoice from '@/components/imports/Choice/MonthChoice';
import Column from '@/components/imports/FileLayout/Column';
import Card from '@/components/ui/Card';
import Chips from '@/components/ui/Chips';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { problemText } from '@/services/imports';

const CHOICES = {
  ask_sheet: 'sheet',
  ask_house: 'house',
  ask_unit: 'unit',
  ask_benefit_rows: 'benefit',
  ask_future: 'future',
};
const BENEFIT_ROLES = { benefit: 'subtract', skip: 'skip' };

function Answers({ kind, question: { code, number, options }, flow: { layout, answers, answer } }) {
  const { t } = useTranslation('imports');
  const column = layout.columns.find((other) => other.number === number);
  const name = CHOICES[code];
  return (
    <>
      {code === 'ask_benefit' && (
        <Chips
          label={t('choices.benefit.label')}
          options={Object.entries(BENEFIT_ROLES).map(([value, key]) => ({
            value,
            label: t(`choices.benefit.${key}`),
          }))}
          value={answers.columns?.[number]}
          onChange={(role) => answer({ columns: { [number]: role } })}
        />
      )}
      {column && <Column kind={kind} column={column} onAnswer={answer} />}
      {name && <Choice name={name} options={options} value={answers[name]} onAnswer={answer} />}
      {(code === 'ask_month' || (code === 'ask_future' && layout.month)) && <MonthChoice onAnswer={answer} />}
    </>
  );
}

/** What the server must know before it can read the file. */
export default function Questions({ kind, flow }) {
  const { t } = useTranslation('imports');
  return (
    <>
      <Notice tone="warning" title={t('questionsTitle')} text={t('previewText')} />
      {flow.questions.map((question) => (
        <Card key={`${question.code} ${question.number}`}>
          <Stack>
            <Text variant="label">{problemText(question)}</Text>
            <Answers kind={kind} question={question} flow={flow} />
          </Stack>
        </Card>
      ))}
    </>
  );
}
