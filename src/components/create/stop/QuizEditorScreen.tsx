import { findQuizGaps, getQuizState, LIMITS, type Quiz } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, Icon, ListRow, SectionHeading, TextField, Touchable } from '@/design-system';

import type { StopScreenProps } from '../editor/DraftGate';
import { StopSubpage } from './StopSubpage';

const BLANK_QUIZ: Quiz = { question: '', options: [], answerIndex: 0, explanation: '' };

export function QuizEditorScreen({ draft, stop, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation(['create', 'errors']);
  const [isRemoving, setIsRemoving] = useState(false);
  const quiz = stop.quiz ?? BLANK_QUIZ;
  // Gaps are marked in a quiz that was left unfinished, and not while one is first typed.
  const [wasIncomplete] = useState(getQuizState(quiz) === 'incomplete');
  const gaps = wasIncomplete ? findQuizGaps(quiz) : null;
  // Publishing drops the options that stay blank.
  const options = Array.from(
    { length: LIMITS.quizOptionCount.max },
    (_, index) => quiz.options[index] ?? '',
  );
  const changeQuiz = (changes: Partial<Quiz>): void => onChange({ quiz: { ...quiz, ...changes } });

  function changeOption(changedIndex: number, text: string): void {
    changeQuiz({
      options: options.map((option, index) => (index === changedIndex ? text : option)),
    });
  }

  function describeOptionGap(index: number): string | undefined {
    if (!gaps?.missingOptionIndexes.includes(index)) return undefined;
    return t(index === quiz.answerIndex ? 'quiz.correctBlank' : 'errors:fields.required');
  }

  function removeQuiz(): void {
    setIsRemoving(false);
    onChange({ quiz: null });
  }

  return (
    <StopSubpage draft={draft} title={t('fields.quiz')} introduction={t('quiz.introduction')}>
      <TextField
        label={t('quiz.question')}
        value={quiz.question}
        error={gaps?.isQuestionMissing ? t('errors:fields.required') : undefined}
        characterLimit={LIMITS.quizQuestion.max}
        onChangeText={(question) => changeQuiz({ question })}
      />
      <View className="gap-2.5">
        <SectionHeading title={t('quiz.answers')} detail={t('quiz.answersHint')} />
        {options.map((option, index) => {
          const isAnswer = index === quiz.answerIndex;
          return (
            <TextField
              key={index}
              label={t('quiz.option', { position: index + 1 })}
              placeholder={index < LIMITS.quizOptionCount.min ? undefined : t('optional')}
              value={option}
              error={describeOptionGap(index)}
              characterLimit={LIMITS.quizOption.max}
              onChangeText={(text) => changeOption(index, text)}
              trailing={
                <Touchable
                  role="radio"
                  aria-checked={isAnswer}
                  aria-label={t('quiz.markCorrect', { position: index + 1 })}
                  className="h-row w-row items-center justify-center"
                  onPress={() => changeQuiz({ answerIndex: index })}
                >
                  <Icon
                    name={isAnswer ? 'check-circle' : 'circle'}
                    size={22}
                    tone={isAnswer ? 'success' : 'muted'}
                  />
                </Touchable>
              }
            />
          );
        })}
      </View>
      <TextField
        multiline
        label={t('quiz.explanation')}
        placeholder={t('optional')}
        value={quiz.explanation}
        characterLimit={LIMITS.quizExplanation.max}
        onChangeText={(explanation) => changeQuiz({ explanation })}
      />
      {stop.quiz && (
        <ListRow
          icon="trash-2"
          tone="danger"
          label={t('quiz.remove')}
          trailing={null}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('quiz.removeQuestion')}
          description={t('quiz.removeBody')}
          confirmLabel={t('remove')}
          onConfirm={removeQuiz}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </StopSubpage>
  );
}
