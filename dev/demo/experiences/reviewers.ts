import type { DemoReview } from '../demoTypes';

/** All invented. The seed creates one account per name. */
type ReviewerName =
  | 'Priya Raman'
  | 'Tom Ellery'
  | 'Marisol Vega'
  | 'Jonas Brandt'
  | 'Aiko Mori'
  | 'Dev Kapoor'
  | 'Hannah Pike'
  | 'Oluwaseun A.'
  | 'Chloé Marchand'
  | 'Ben Sorensen'
  | 'Wei Lin'
  | 'Ruth Abelson'
  | 'Mateo Ferrer'
  | 'Niamh Doyle'
  | 'Sam K.'
  | 'Farah Haddad'
  | 'Giulia Conti'
  | 'Walt Jennings'
  | 'Anya Petrova'
  | 'Kofi Boateng'
  | 'Jess and Rob'
  | 'Lars Nyberg'
  | 'Min-jun Seo'
  | 'Dolores Quinn'
  | 'Theo Baptiste';

export function createReview(
  authorName: ReviewerName,
  stars: number,
  ageDays: number,
  text: string,
): DemoReview {
  return { authorName, stars, text, ageDays };
}
