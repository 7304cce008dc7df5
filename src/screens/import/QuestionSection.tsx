import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { CheckIndicator } from '../../components/Indicators';
import { ListRow } from '../../components/ListRow';
import type { ImportOptions, ImportQuestion } from '../../domain/import/importPlan';
import { parseDecimal } from '../../domain/import/parseAmount';
import { useFormatters } from '../../hooks/useSettings';
import { describeQuestion } from '../../services/import/importMessages';

interface QuestionSectionProps {
  question: ImportQuestion;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

/** Offers both interpretations of an ambiguous date or amount. */
export function QuestionSection({ question, options, onChange }: QuestionSectionProps) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();

  const answers =
    question.option === 'dateOrder'
      ? (['dayFirst', 'monthFirst'] as const).map((dateOrder) => ({
          title: formatLongDate(question.readings[dateOrder] ?? ''),
          isSelected: options.dateOrder === dateOrder,
          onPress: () => onChange({ dateOrder }),
        }))
      : (['.', ','] as const).map((decimalSeparator) => ({
          title: t(
            `importExport.import.questions.${question.value.includes(decimalSeparator) ? 'decimals' : 'thousands'}`,
            {
              amount: Math.round(Number(parseDecimal(question.value, decimalSeparator))),
            },
          ),
          isSelected: options.decimalSeparator === decimalSeparator,
          onPress: () => onChange({ decimalSeparator }),
        }));

  return (
    <>
      <Banner icon="question-circle" {...describeQuestion(t, question)} />
      <RowGroup>
        {answers.map((answer) => (
          <ListRow
            key={answer.title}
            {...answer}
            leading={<CheckIndicator isChecked={answer.isSelected} />}
            trailing={null}
          />
        ))}
      </RowGroup>
    </>
  );
}
