import { BRASS, drawRelief, drawScrew, INHERIT, INK, MAHOGANY, SHELF_Y } from '../gallery';
import { drawAt, drawPath, drawRect, WIDTH } from '../kit';

/** The brass-bound front of a mahogany box that stands in the middle of the shelf. */
export function drawBoxFront(width: number, height: number): string {
  const [halfWidth, halfHeight] = [width / 2, height / 2];
  return drawAt([WIDTH / 2, SHELF_Y - halfHeight], 1, [
    drawRelief(drawRect([-halfWidth, -halfHeight], width, height, INHERIT, { rx: 3 }), MAHOGANY, 2),
    [-1, 1].map((sideX) =>
      [-1, 1].map((sideY) => {
        const [x, y] = [sideX * halfWidth, sideY * halfHeight];
        const bracket = `M${x} ${y}h${-sideX * 62}v${-sideY * 14}q${sideX * 44} 0 ${sideX * 46} ${-sideY * 20}h${sideX * 16}Z`;
        return [
          drawRelief(drawPath(bracket, INHERIT), BRASS, 1),
          [9, 50].map((inset) => drawScrew([x - sideX * inset, y - sideY * 7.5], 3.6)),
        ];
      }),
    ),
    drawRelief(
      drawPath('M-40 0Q-14 -6 0 -26Q14 -6 40 0Q14 6 0 26Q-14 6 -40 0Z', INHERIT),
      BRASS,
      2,
    ),
    drawPath('M-2 0a5 5 0 1 1 4 0l2 10h-8Z', INK),
  ]);
}
