import { AMBER, mixColours, NIGHT, SILHOUETTE } from './colour';
import { createLinearGradient } from './paint';
import { createRandom } from './random';
import { drawAt, drawEllipse, drawPath, drawStroke, type Point } from './svg';

const COAT_COLOURS = ['#e8566c', '#2f3f86', '#e39a3c', '#2b7f86', '#6c4aa8', '#c9c0dc'];
const LEG_POSES = [
  'M-4 -48L-4.5 -24L-4 -2M4 -48L4.5 -24L5 -2',
  'M-3 -48L-6 -25L-11 -3M3 -48L7 -26L7 -2',
  'M-4 -48L-3 -24L-2 -2M4 -48L4 -26L2 -8',
];
const COAT_SHAPES = [
  'M-10 -79Q0 -86 10 -79L10 -44H-10Z',
  'M-8.5 -79Q0 -86 8.5 -79L7.5 -62L12.5 -32Q0 -29 -12.5 -32L-7.5 -62Z',
];

/** A figure seen from behind, `height` pixels tall. `seed` selects the pose and clothes. */
export function drawPerson(feet: Point, height: number, seed: number, coatColour?: string): string {
  const random = createRandom(seed);
  const coat = coatColour ?? random.pickItem(COAT_COLOURS);
  const shadedCoat = mixColours(coat, SILHOUETTE, 0.55);
  const fill = createLinearGradient(
    [
      [0, mixColours(coat, AMBER, 0.25)],
      [0.35, coat],
      [1, shadedCoat],
    ],
    [0, 0],
    [1, 0.4],
  );
  return drawAt(feet, height / 100, [
    drawEllipse([0, 0], 17, 2.6, NIGHT, { opacity: 0.45 }),
    drawStroke(random.pickItem(LEG_POSES), SILHOUETTE, 6.6),
    drawStroke('M-9 -77L-13 -62L-13 -48M9 -77L13 -62L12 -48', shadedCoat, 5),
    drawStroke('M0 -88V-80', SILHOUETTE, 5),
    drawPath(random.pickItem(COAT_SHAPES), fill),
    drawEllipse([0, -92.5], 6, 7.2, SILHOUETTE),
    random.getBoolean(0.45) ? drawPath('M-6 -93L-7.5 -77Q0 -73 7.5 -77L6 -93Z', SILHOUETTE) : '',
  ]);
}
