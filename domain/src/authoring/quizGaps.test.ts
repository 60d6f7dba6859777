import fc from 'fast-check';
import { expect, it } from 'vitest';

import { LIMITS } from '../limits';
import { getQuizState } from '../publishing';
import { findQuizGaps } from './quizGaps';

const { max } = LIMITS.quizOptionCount;
const text = fc.constantFrom('', ' ', 'Text');
const startedQuiz = fc.record({
  question: text,
  options: fc.array(text, { minLength: max, maxLength: max }),
  answerIndex: fc.nat(max - 1),
  explanation: fc.constant('Text'),
});

it('filling in the gaps completes a quiz', () => {
  fc.assert(
    fc.property(startedQuiz, (quiz) => {
      const { isQuestionMissing, missingOptionIndexes } = findQuizGaps(quiz);
      const question = isQuestionMissing ? 'Text' : quiz.question;
      const options = quiz.options.map((option, index) =>
        missingOptionIndexes.includes(index) ? 'Text' : option,
      );
      expect(getQuizState({ ...quiz, question, options })).toBe('complete');
    }),
  );
});

it('asks only for the ticked option when another one is filled', () => {
  const quiz = { question: 'Why?', options: ['Text', '', ''], answerIndex: 2, explanation: '' };
  expect(findQuizGaps(quiz)).toEqual({ isQuestionMissing: false, missingOptionIndexes: [2] });
});
