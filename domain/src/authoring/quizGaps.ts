import { LIMITS } from '../limits';
import { getQuizState, type QuizFields } from '../publishing';

type QuizGaps = { isQuestionMissing: boolean; missingOptionIndexes: number[] };

/** The fewest fields to fill in to complete `quiz`. A blank quiz is optional, and has no gaps. */
export function findQuizGaps(quiz: QuizFields): QuizGaps {
  if (getQuizState(quiz) !== 'incomplete')
    return { isQuestionMissing: false, missingOptionIndexes: [] };
  const { min, max } = LIMITS.quizOptionCount;
  const isBlank = (index: number): boolean => !quiz.options[index]?.trim();
  const allIndexes = Array.from({ length: max }, (_, index) => index);
  const filledIndexes = allIndexes.filter((index) => !isBlank(index));
  const requiredIndexes = [...new Set([quiz.answerIndex, ...filledIndexes, ...allIndexes])].slice(
    0,
    min,
  );
  return {
    isQuestionMissing: quiz.question.trim() === '',
    missingOptionIndexes: requiredIndexes.filter(isBlank),
  };
}
