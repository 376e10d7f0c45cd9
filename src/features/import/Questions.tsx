import { View } from 'react-native';

import { SelectField } from '@/components/form/SelectField';
import { Group, GroupRow } from '@/components/Group';
import { Notice, useAnnouncement } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import type { ImportChoices, Layout, Question } from '@/domain/imports';
import type { ProblemCode } from '@/domain/problems';
import { useActivityTypes } from '@/features/activities';

import { withAnswer } from './choices';
import { useImportWords } from './useImportWords';

interface CardProps {
  code: ProblemCode;
  question: Question;
  layout: Layout | undefined;
  onAnswer: (value: string) => void;
}

/** What the server cannot decide about the file. */
export function QuestionCard({ code, question, layout, onAnswer }: CardProps) {
  const t = useT();
  const { fieldName, answerName } = useImportWords(layout?.typeId);
  const { choice, field = '', example, answers } = question;
  const asked =
    code === 'columnNeeded' && choice === 'fill' ? t('importing.whichKind') : t(`problems.${code}`);
  const subject = field && (layout?.columns[field] ?? fieldName(field));
  useAnnouncement(asked);
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="title">
        {choice === 'columns' ? t('common.labelled', { label: subject, value: asked }) : asked}
      </Text>
      {example && choice !== 'crs' && (
        <Text tone="muted">{t('common.labelled', { label: subject, value: example })}</Text>
      )}
      {choice === 'crs' && (
        <Notice message={t(answers.length > 0 ? 'importing.landsHint' : 'importing.noSystem')} />
      )}
      {answers.length > 0 && (
        <Group>
          {answers.map((answer) => {
            const { label, detail } = answerName(question, answer);
            return (
              <GroupRow
                key={answer.value}
                label={label}
                value={detail}
                onPress={() => onAnswer(answer.value)}
              />
            );
          })}
        </Group>
      )}
    </View>
  );
}

interface AnswersProps {
  asked: Question[];
  layout: Layout | undefined;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

const UNIT: Question = { choice: 'unit', answers: [{ value: 'g' }, { value: 'kg' }] };

/** What was answered or assumed about the file as a whole, each open to change. */
export function Answers({ asked, layout, choices, onChange }: AnswersProps) {
  const t = useT();
  const { answerName } = useImportWords();
  const types = [...useActivityTypes().values()].filter(({ deleted }) => !deleted);
  const type: Question = { choice: 'type', answers: types.map(({ id }) => ({ value: id })) };
  const settled = [
    ...(layout?.typeId ? [[type, 'type', layout.typeId] as const] : []),
    ...(layout?.unit ? [[UNIT, 'unit', layout.unit] as const] : []),
    ...(['dates', 'decimal', 'crs'] as const).flatMap((choice) => {
      const question = asked.find((each) => each.choice === choice);
      return question && choices[choice] ? [[question, choice, choices[choice]] as const] : [];
    }),
  ];
  return (
    <>
      {settled.map(([question, choice, value]) => (
        <SelectField<string>
          key={choice}
          label={t(`importing.choices.${choice}`, { example: question.example ?? '' })}
          value={value}
          options={question.answers.map((answer) => answerName(question, answer))}
          onChange={(answer) => onChange(withAnswer(choices, question, answer))}
        />
      ))}
    </>
  );
}
