import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import {
  appLanguageSchema,
  sortByLabelNumber,
  type PrintChoice,
  type PrintItem,
} from '@cobbletale/domain';
import PDFDocument from 'pdfkit';

import { listBookletSteps } from './booklet';
import { listLabelSteps } from './labels';
import { listPosterSteps } from './poster';
import type { DrawingStep, PrintJob, PrintSource } from './printJob';
import { PRINT_TEXT } from './printText';
import { createTypesetter } from './typesetter';

const STEP_LISTERS: Record<PrintItem, (job: PrintJob) => DrawingStep[]> = {
  labels: listLabelSteps,
  poster: listPosterSteps,
  booklet: listBookletSteps,
};

function createJob(source: PrintSource, choice: PrintChoice): PrintJob {
  const { experience } = source;
  const document = new PDFDocument({
    size: choice.paper.toUpperCase(),
    margin: 0,
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: experience.language,
    displayTitle: true,
    info: { Title: experience.title, Creator: 'Cobbletale' },
  });
  return {
    ...source,
    experience: { ...experience, stops: sortByLabelNumber(experience.stops) },
    choice,
    document,
    typesetter: createTypesetter(document, experience.language),
    text: PRINT_TEXT[appLanguageSchema.catch('en').parse(experience.language)],
  };
}

/** Streams a PDF to `destination` page by page, and stops drawing if `destination` is destroyed. */
export async function writePdf(
  source: PrintSource,
  choice: PrintChoice,
  destination: Writable,
): Promise<void> {
  const job = createJob(source, choice);
  const closed = once(destination, 'close');
  job.document.pipe(destination);
  for (const drawStep of STEP_LISTERS[choice.item](job)) {
    await setImmediate();
    if (destination.destroyed) return;
    await drawStep();
  }
  job.document.end();
  await closed;
}
