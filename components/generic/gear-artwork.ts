import type {GearCategory} from '../../models/gear/gear';

export const ARTWORK_SIDE = 96;

export type Paint = 'ink' | 'deep' | 'sky' | 'paper';

export interface Layer {
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  transform?: string;
}

const OUTLINE = 2.4;

const line = (
  path: string,
  stroke: Paint = 'ink',
  strokeWidth = OUTLINE,
): Layer => ({path, stroke, strokeWidth});
const shape = (fill: Paint, path: string): Layer => ({...line(path), fill});
const patch = (fill: Paint, path: string): Layer => ({path, fill});
const hose = (paint: Paint, width: number, path: string): Layer[] => [
  line(path, 'ink', width + 2 * OUTLINE),
  line(path, paint, width),
];
const placed = (transform: string, layers: Layer[]): Layer[] =>
  layers.map(layer => ({...layer, transform}));
const mirrored = (layers: Layer[]): Layer[] => [
  ...layers,
  ...placed(`translate(${ARTWORK_SIDE} 0) scale(-1 1)`, layers),
];

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function box(
  x: number,
  y: number,
  width: number,
  height: number,
  r: number,
): string {
  const corner = `a${r} ${r} 0 0 1`;
  return `M${x + r} ${y}H${x + width - r}${corner} ${r} ${r}V${y + height - r}${corner} ${-r} ${r}H${x + r}${corner} ${-r} ${-r}V${y + r}${corner} ${r} ${-r}z`;
}

/** One fin, heel up, centred on x = 0. */
const FIN: Layer[] = [
  shape(
    'sky',
    'M-9 26C-14 40-17 58-17 77Q-8 80 0 71Q8 80 17 77C17 58 14 40 9 26z',
  ),
  patch('paper', 'M-3 40L-6.5 74.5Q-3 73 0 69.5Q3 73 6.5 74.5L3 40z'),
  line('M-4 40L-7.5 76M4 40L7.5 76'),
  shape(
    'deep',
    'M0 0C6 0 8.5 4 8.5 10C8.5 17 10 23 10 29C10 38 6 44 0 44S-10 38-10 29C-10 23-8.5 17-8.5 10C-8.5 4-6 0 0 0z',
  ),
  patch(
    'ink',
    'M0 4.5C3 4.5 4.3 7 4.3 11S5 22 0 22S-4.3 15-4.3 11S-3 4.5 0 4.5z',
  ),
];

export const GEAR_ARTWORK: Record<GearCategory, Layer[]> = {
  regulator: [
    ...hose('sky', 4, 'M44 18H34C15 18 8 31 8 41C8 53 15 59 27 59'),
    shape('paper', box(38, 13.5, 10, 9, 2)),
    shape('paper', box(76, 15.5, 10, 5, 1)),
    ...hose('paper', 2.4, 'M62 10.5H72a7.5 7.5 0 0 1 0 15H62'),
    shape('deep', box(85, 11, 7, 14, 2.5)),
    shape('deep', box(46, 6, 20, 24, 4)),
    line('M53 12v12M59 12v12', 'sky'),
    shape('sky', 'M44 70L32 80Q30 88 38 90L58 85L78 90Q86 88 84 80L72 70z'),
    shape('paper', box(25, 53, 15, 12, 2.5)),
    line('M31 53v12'),
    shape('paper', box(76, 53.5, 12, 11, 3)),
    shape('deep', circle(58, 59, 22)),
    shape('paper', circle(58, 59, 14)),
    line('M53 53h10M50.5 59h15M53 65h10'),
  ],

  bcd: [
    shape('sky', 'M32 14Q48 22 64 14L68 80H28z'),
    shape('paper', box(34, 66, 28, 10, 1)),
    line('M38 43h20', 'ink', 3),
    ...mirrored([
      shape(
        'deep',
        'M25 11Q32 6 39 11C41 26 38 40 41 54V82Q41 88 35 88H21C11 88 8 80 9 70C9 60 12 54 18 51C26 45 24 26 25 11z',
      ),
      shape('sky', box(16, 63, 19, 18, 4)),
      line('M16.5 69.5h18'),
    ]),
    shape('paper', box(44, 39.5, 8, 7, 2)),
    patch('ink', box(45.5, 66, 5, 10, 1)),
    line('M28 38h8v2a4 4 0 0 1-8 0z', 'paper', 2),
    ...hose('paper', 5, 'M66 13C78 10 82 22 82 38'),
    line('M72.5 10l-1.5 6M79 15l-5 4M83 22l-6 2M85 30l-6.5 1', 'ink', 1.8),
    shape('sky', circle(64, 14, 5)),
    shape('sky', box(76.5, 36, 11, 16, 3.5)),
    patch('ink', circle(82, 44, 2)),
  ],

  computer: [
    shape(
      'sky',
      'M32 28L35 8Q35.5 5 39 5H57Q60.5 5 61 8L64 28V68L61 88Q60.5 91 57 91H39Q35.5 91 35 88L32 68z',
    ),
    line('M42 12h12M42 84h12'),
    ...placed('rotate(28 48 48)', [
      shape('paper', box(13.5, 43.5, 69, 9, 2.5)),
    ]),
    ...placed('rotate(-28 48 48)', [
      shape('paper', box(13.5, 43.5, 69, 9, 2.5)),
    ]),
    shape('deep', circle(48, 48, 29)),
    shape('paper', circle(48, 48, 21.5)),
    patch('sky', 'M33 51L38 63H46L52 56H59L63 51z'),
    line('M33 51L38 63H46L52 56H59L63 51', 'ink', 2),
    line('M41.5 34v12M47 34h7v12h-7zM47 40h7'),
  ],

  wetsuit: [
    ...mirrored([
      shape(
        'sky',
        'M41 11L31 14.5Q27 16 25.5 21L20 36L14 51L21 54L28 39L35 28z',
      ),
      line('M16 46.5l7 3'),
    ]),
    shape(
      'deep',
      'M41.5 5H54.5L55 11Q57 22 62.5 27C61 34 59.5 38 60 43C64 52 64 60 63.5 68L63 91H54.5L52 70L48 56L44 70L41.5 91H33L32.5 68C32 60 32 52 36 43C36.5 38 35 34 33.5 27Q39 22 41 11z',
    ),
    line('M41 11Q48 15 55 11'),
    line('M48 18v19', 'paper', 2),
    ...mirrored([patch('sky', box(35.2, 64, 6, 11, 3)), line('M33 85.5h9')]),
  ],

  mask: [
    ...hose('deep', 5, 'M11 48C8 12 88 12 85 48'),
    shape('paper', box(4, 44, 88, 13, 3.5)),
    shape('paper', 'M48 46L60 72Q56 78 48 78T36 72z'),
    shape(
      'deep',
      'M24 33Q48 30 72 33C82 34 86 40 86 50C86 66 79 75 68 75C55 75 56 57 48 57S41 75 28 75C17 75 10 66 10 50C10 40 14 34 24 33z',
    ),
    ...mirrored([
      shape(
        'sky',
        'M25 39.5L40 38.5Q45 38.5 44.5 44C44 50 40 53 37.5 59S33 68.5 28 68.5C21 68.5 16.5 62 16.5 50C16.5 43 19 40 25 39.5z',
      ),
    ]),
    line('M23 53l7-8M26 58l11-13M60 53l7-8M63.5 58l9-10.5', 'paper'),
  ],

  fins: [
    ...placed('translate(35 8) rotate(9)', FIN),
    ...placed('translate(61 8) rotate(-9)', FIN),
  ],

  tank: [
    shape('paper', box(50, 8.5, 10, 4.5, 1)),
    shape('deep', box(58, 5, 8, 11.5, 2.5)),
    shape('paper', box(43, 5, 10, 18, 3)),
    patch('ink', circle(48, 11, 1.8)),
    shape('sky', 'M30 39C30 27 38 21 48 21S66 27 66 39V84H30z'),
    shape('paper', 'M30 38C30.5 27 38 21 48 21S65.5 27 66 38z'),
    shape('deep', 'M48 21C58 21 65.5 27 66 38H48z'),
    line('M37 44v29', 'paper', 3),
    shape('deep', box(28, 52, 40, 9, 2)),
    shape('paper', box(51, 50, 10, 13, 2)),
    shape('deep', 'M28 78H68V86Q68 91 63 91H33Q28 91 28 86z'),
    line('M38 84v7M48 84v7M58 84v7'),
  ],

  torch: placed('rotate(-42 48 48)', [
    line('M12 48C2 44-6 52-1 58S12 56 12 48', 'deep', 3),
    shape('paper', box(31, 34.5, 13, 8, 2.5)),
    shape('deep', box(14, 39, 40, 18, 3)),
    shape('sky', box(9, 38, 9, 20, 3.5)),
    line('M25 44v8M31 44v8M37 44v8', 'sky'),
    shape('sky', 'M49 38L60 32H68V64H60L49 58z'),
    shape('paper', 'M72 33C80 40 80 56 72 63z'),
    shape('deep', box(64, 30, 9, 36, 3)),
    line('M85 48h13M82 35l11-6M82 61l11 6', 'sky', 4),
  ]),

  other: [
    shape(
      'deep',
      'M22 34H74C85 34 90 44 90 58S85 80 76 80H20C11 80 6 72 6 58S11 34 22 34z',
    ),
    ...mirrored([
      shape('sky', 'M22 34C11 34 6 44 6 58S11 80 20 80C17 66 17 48 22 34z'),
    ]),
    ...hose('paper', 3.2, 'M29 77V40C29 8 67 8 67 40V77'),
    shape('sky', box(37.5, 50, 21, 16, 2)),
    line('M40.5 53L55.5 63', 'paper', 3.5),
  ],
};
