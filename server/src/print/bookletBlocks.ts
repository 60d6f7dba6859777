import type { Quiz, Stop } from '@cobbletale/domain';

import { OMISSION_MARK, splitParagraphs } from './printableText';
import type { PrintJob } from './printJob';
import { getBodyStyle } from './printTheme';
import type { TextLine, TextStyle } from './typesetter';

export const ASIDE_INDENT = 18;

const BODY_STYLE = getBodyStyle(18);
const STRONG_STYLE: TextStyle = { ...BODY_STYLE, weight: 'bold' };
const OPTION_LETTERS = 'ABCD';

/** A paragraph, or an aside: a call-out or a quiz, indented behind a bar. */
export type BookletBlock = { lines: TextLine[]; isAside: boolean };

export function layOutParagraphs(
  { typesetter }: PrintJob,
  text: string,
  width: number,
  style: TextStyle = BODY_STYLE,
): BookletBlock[] {
  return splitParagraphs(text).map((paragraph) => ({
    lines: typesetter.wrapText(paragraph, style, width),
    isAside: false,
  }));
}

function layOutAside(
  { typesetter }: PrintJob,
  heading: string,
  paragraphs: string[],
  width: number,
): BookletBlock {
  const textWidth = width - ASIDE_INDENT;
  const lines = [
    ...typesetter.wrapText(heading, STRONG_STYLE, textWidth),
    ...paragraphs.flatMap((paragraph) => typesetter.wrapText(paragraph, BODY_STYLE, textWidth)),
  ];
  return { lines, isAside: true };
}

function layOutQuiz(
  job: PrintJob,
  { question, options, answerIndex, explanation }: Quiz,
  width: number,
): BookletBlock {
  const paragraphs = [
    question,
    ...options.map((option, index) => `${OPTION_LETTERS[index]}. ${option}`),
    `${job.text.answer} ${OPTION_LETTERS[answerIndex]}. ${explanation}`,
  ];
  return layOutAside(job, job.text.quiz, paragraphs, width);
}

/** Everything that follows a stop's heading. */
export function layOutStop(job: PrintJob, stop: Stop, width: number): BookletBlock[] {
  const transcript = layOutParagraphs(job, stop.text || job.text.noTranscript, width);
  const hasOmission =
    !stop.text.includes(OMISSION_MARK) &&
    transcript.some(({ lines }) => lines.some((line) => line.text.includes(OMISSION_MARK)));
  return [
    ...layOutParagraphs(job, stop.directions, width, STRONG_STYLE),
    ...transcript,
    ...(hasOmission ? [layOutAside(job, job.text.omissionNote, [], width)] : []),
    ...stop.callouts.map(({ kind, text }) =>
      layOutAside(job, job.text.callouts[kind], splitParagraphs(text), width),
    ),
    ...(stop.quiz ? [layOutQuiz(job, stop.quiz, width)] : []),
  ];
}
