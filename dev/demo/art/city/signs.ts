import { drawPath, drawRect, drawStroke, drawText, SILHOUETTE, type Svg } from '../kit';

export const SIGN_FONT = { 'font-family': 'DejaVu Sans', 'font-weight': 'bold' };

function drawNamePlate(name: string, top: number): Svg {
  return [
    drawRect([-60, top], 120, 29, '#fbead2', { rx: 3 }),
    drawRect([-58, top + 2], 116, 25, 'none', { rx: 2, stroke: SILHOUETTE, 'stroke-width': 0.9 }),
    drawText(name, [0, top + 21.5], 19, SILHOUETTE, SIGN_FONT),
  ];
}

/** A post with one plate per name, in centimetres. */
export function drawStreetSign(names: readonly string[]): Svg {
  return [
    drawStroke('M0 0V-340', SILHOUETTE, 7),
    drawStroke('M-2 0V-340', '#b8785a', 1),
    drawPath('M-9 0V-50L-4 -60H4L9 -50V0ZM-6 -338L0 -354L6 -338Z', SILHOUETTE),
    names.map((name, index) => drawNamePlate(name, index * 34 - 332)),
  ];
}
