import type { Callout, ExperienceType, LatLng, Quiz } from '@cobbletale/domain';

/** A creator whose `displayName` equals a test login's is seeded as that login. */
export type DemoCreator = {
  displayName: string;
  /** When present, the creator is this verified institution's staff and publishes as official. */
  institution?: { name: string; kind: 'museum' | 'exhibition'; city: string };
};

/** File paths are relative to `dev/demo/media`. */
export type DemoPhoto = { file: string; caption: string };

export type DemoStop = {
  id: string;
  title: string;
  /** The exact transcript of `audioFile`. Paragraphs are separated by a blank line. */
  text: string;
  audioFile: string;
  photos: DemoPhoto[];
  /** How to reach this stop, or its room in a museum. */
  directions: string;
  callouts: Callout[];
  quiz: Quiz | null;
  /** Museum guides only. */
  number?: number;
  /** Routes and guided tours only. */
  position?: LatLng;
  triggerRadiusM?: number;
};

export type DemoReview = { authorName: string; stars: number; text: string; ageDays: number };

/** `slt` and `rms` speak English; `lp` speaks Italian. */
export type DemoNarrator = 'slt' | 'rms' | 'lp';

export type DemoExperience = {
  id: string;
  slug: string;
  type: ExperienceType;
  title: string;
  description: string;
  language: string;
  city: string;
  /** Museum guides only. */
  venue?: { name: string; position: LatLng };
  coverFile: string;
  creator: DemoCreator;
  exclusive: boolean;
  narrator: DemoNarrator;
  /** Respellings of whole words, given to the speech synthesiser in place of the transcript's. */
  pronunciations?: Record<string, string>;
  stops: DemoStop[];
  reviews: DemoReview[];
};
