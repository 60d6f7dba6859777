import {
  drawCord,
  drawDisplayCase,
  drawRelief,
  drawShip,
  drawSpindle,
  INHERIT,
  MAHOGANY,
  OAK,
  ROOMS,
} from '../gallery';
import {
  createLinearGradient,
  createRandom,
  drawAt,
  drawCircle,
  drawClipped,
  drawGlow,
  drawPath,
  drawStroke,
  LAMPLIGHT,
  mapRange,
  mixColours,
  NIGHT,
  type Svg,
} from '../kit';

const BOTTLE =
  'M250 236H730C850 236 860 390 930 394H1010V506H930C860 510 850 664 730 664H250Q170 664 170 584Q186 450 170 316Q170 236 250 236Z';

function drawWaveRow(index: number): string {
  const crests = mapRange(14, () => 'q34 4 46 -20q-2 22 20 20').join('');
  return drawPath(
    `M${110 + ((index * 29) % 60)} ${578 + index * 21}${crests}V700H110Z`,
    mixColours('#3fd0cc', '#16388a', index / 4),
    { stroke: '#e0fff8', 'stroke-width': 2.2, 'stroke-linejoin': 'round' },
  );
}

function drawLighthouse(): Svg {
  return [
    drawPath('M-50 24Q-30 -14 0 -10T52 24Z', '#3a2a6a'),
    drawPath('M-18 -6L-11 -104H11L18 -6Z', '#fff0dc'),
    drawPath(
      'M-16.6 -26L-15 -48H15L16.6 -26ZM-13.6 -68L-12.2 -88H12.2L13.6 -68ZM-16 -104v-5h32v5ZM-13 -126L0 -142L13 -126Z',
      '#e8465c',
    ),
    drawGlow([0, -117], 60, 60, LAMPLIGHT, 1),
    drawPath('M-9 -109v-17h18v17Z', '#fffbe8'),
  ];
}

function drawSeascape(): Svg {
  const random = createRandom(14);
  const star = drawPath('M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z', LAMPLIGHT);
  return [
    drawPath(
      BOTTLE,
      createLinearGradient([
        [0, '#101a66', 0.92],
        [0.45, '#1f62a8', 0.9],
        [0.8, '#7fe0d0', 0.95],
      ]),
    ),
    mapRange(46, () =>
      drawAt(
        [random.getNumber(190, 980), random.getNumber(250, 480)],
        random.getNumber(0.25, 0.9),
        star,
      ),
    ),
    drawGlow([752, 340], 110, 110, LAMPLIGHT, 0.6),
    drawCircle([752, 340], 30, '#fff3d1'),
    drawAt([246, 560], 1, drawLighthouse()),
    drawWaveRow(0),
    drawShip([526, 584], 0.78),
    [1, 2, 3, 4].map(drawWaveRow),
  ];
}

export function drawShipInBottle(): Svg {
  const cradle = [
    drawPath('M-290 52H290V74H-290Z', INHERIT),
    [-180, 180].map((x) =>
      drawPath(`M${x - 62} 54q34 -18 20 -66q42 14 84 0q-14 48 20 66Z`, INHERIT),
    ),
  ];
  const exhibit = [
    drawGlow([540, 460], 620, 400, '#7fe0d0', 0.4),
    drawSpindle([1066, 450], 'left', OAK, [[50, 50]]),
    drawClipped(
      [
        drawSeascape(),
        mapRange(5, (index) => drawStroke(BOTTLE, '#c8fff4', 8 + index * 10, { opacity: 0.08 })),
      ],
      drawPath(BOTTLE, NIGHT),
    ),
    drawStroke(BOTTLE, '#d8fff8', 3, { opacity: 0.85 }),
    drawStroke('M1010 392V508', '#a8e8e4', 20),
    drawStroke(
      'M1006 394V440M206 330Q204 266 262 264H380M410 264H440M740 264Q790 270 826 326',
      '#ffffff',
      8,
      { opacity: 0.7 },
    ),
    mapRange(5, (index) => drawCord(`M${944 + index * 9} 392q8 58 0 116`, 8)),
    drawAt([510, 674], 1, drawRelief(cradle, MAHOGANY, 8)),
  ];
  return drawDisplayCase({ ...ROOMS.deck, colour: '#d0566c' }, exhibit);
}
