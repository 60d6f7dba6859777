import type { MessagePort } from 'node:worker_threads';

import type { Experience, PrintChoice } from '@cobbletale/domain';

import type { PrintText } from './printText';
import type { Typesetter } from './typesetter';

export type PrintSource = {
  experience: Pick<
    Experience,
    'id' | 'type' | 'title' | 'description' | 'language' | 'venue' | 'creatorName' | 'stops'
  >;
  publicUrl: string;
  /** The experience's address for typing, as a path on `publicUrl`. */
  shortPath: string;
  /** The cover's file. */
  coverPath: string;
};

export type PrintTask = { source: PrintSource; choice: PrintChoice; port: MessagePort };

export type PrintJob = PrintSource & {
  choice: PrintChoice;
  document: PDFKit.PDFDocument;
  typesetter: Typesetter;
  text: PrintText;
};

/** Draws a small part of a document, such as one stop. Other documents advance between steps. */
export type DrawingStep = () => void | Promise<void>;
