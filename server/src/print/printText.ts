import type { AppLanguage } from '@cobbletale/domain';

import { PUBLIC_TEXT } from '../pages/publicText';

const en = {
  ...PUBLIC_TEXT.en,
  scanToListen: 'Scan to listen',
  noAppNeeded: 'No app needed',
  audioGuide: 'Audio guide',
  posterHeading: 'Listen on your phone',
  scanStep: 'Scan the code with your camera.',
  numberStep: 'Enter the number on any label.',
  chooseStep: 'Choose a stop.',
  playStep: 'Press play. There is nothing to install.',
  typeAddress: 'Or type',
  noTranscript: 'No transcript. Scan the code to listen.',
  largePrint: 'Large-print transcript',
  answer: 'Answer:',
  omissionNote: 'Some of this text cannot be printed. Scan the code to read all of it.',
};

const es: typeof en = {
  ...PUBLIC_TEXT.es,
  scanToListen: 'Escanea y escucha',
  noAppNeeded: 'Sin instalar nada',
  audioGuide: 'Audioguía',
  posterHeading: 'Escucha en tu móvil',
  scanStep: 'Escanea el código con la cámara.',
  numberStep: 'Marca el número de cualquier cartela.',
  chooseStep: 'Elige una parada.',
  playStep: 'Pulsa reproducir. No hay que instalar nada.',
  typeAddress: 'O escribe',
  noTranscript: 'Sin transcripción. Escanea el código para escuchar.',
  largePrint: 'Transcripción en letra grande',
  answer: 'Respuesta:',
  omissionNote: 'Parte de este texto no se puede imprimir. Escanea el código para leerlo entero.',
};

const fr: typeof en = {
  ...PUBLIC_TEXT.fr,
  scanToListen: 'Scannez, écoutez',
  noAppNeeded: 'Sans application',
  audioGuide: 'Audioguide',
  posterHeading: 'Écoutez sur votre mobile',
  scanStep: 'Scannez le code avec l’appareil photo.',
  numberStep: 'Saisissez le numéro d’un cartel.',
  chooseStep: 'Choisissez une étape.',
  playStep: 'Lancez l’écoute. Il n’y a rien à installer.',
  typeAddress: 'Ou saisissez',
  noTranscript: 'Pas de transcription. Scannez le code pour écouter.',
  largePrint: 'Transcription en gros caractères',
  answer: 'Réponse\u00a0:',
  omissionNote: 'Une partie de ce texte ne peut pas être imprimée. Scannez le code pour tout lire.',
};

export type PrintText = typeof en;
export const PRINT_TEXT: Record<AppLanguage, PrintText> = { en, es, fr };
