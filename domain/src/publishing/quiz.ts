import type { Quiz } from '../api/experiences';
import { LIMITS } from '../limits';

export type QuizFields = Omit<Quiz, 'options'> & { options: readonly string[] };

function isFilled(text: string | undefined): boolean {
  return Boolean(text?.trim());
}

/** A quiz is complete with a question, two filled options, and a filled option as its answer. */
export function getQuizState(quiz: QuizFields): 'blank' | 'incomplete' | 'complete' {
  const { question, options, answerIndex, explanation } = quiz;
  if (![question, explanation, ...options].some(isFilled)) return 'blank';
  const isComplete =
    isFilled(question) &&
    isFilled(options[answerIndex]) &&
    options.filter(isFilled).length >= LIMITS.quizOptionCount.min;
  return isComplete ? 'complete' : 'incomplete';
}

/** Drops blank options and keeps `answerIndex` on the same option. Null unless complete. */
export function toPublishedQuiz(quiz: QuizFields): Quiz | null {
  if (getQuizState(quiz) !== 'complete') return null;
  return {
    ...quiz,
    options: quiz.options.filter(isFilled),
    answerIndex: quiz.options.slice(0, quiz.answerIndex).filter(isFilled).length,
  };
}
