import {type Drawing, type Shape, flat, inked, stack} from './drawing';

// Each hand points up from a wrist at the origin and is about 100 long.

const fingers = (d: string): Shape => [d, 11.4];
const thumb = (d: string): Shape => [d, 13];
const creases = (d: string): Drawing => flat('crease', [d, 1.7]);
const gaps = (d: string): Drawing => flat('ink', [d, 1.7]);
const nails = (d: string): Drawing => flat('nail', [d, 6.4]);

/** The rounded heel lets a hand bend at the cuff without leaving a gap. */
const HEEL = 'Q0 16 -16 4Z';
const PALM = `M-16 4C-16 -8 -25.5 -14 -25.5 -30V-50Q0 -60 25.5 -54V-30C25.5 -14 16 -8 16 4${HEEL}`;
const FOUR_FINGERS = fingers(
  'M-19.8 -46L-20.4 -79M-6.6 -50L-6.8 -93M6.6 -50V-99M19.8 -50L20 -92',
);
const TENDONS = creases('M-13 -42L-10 -28M0 -44V-28M13 -43L10 -28');
const THUMB_BEHIND = inked('skin', thumb('M-12 -14Q-31 -24 -30 -38L-24 -49'));
const THUMB_ACROSS = stack(
  inked(
    'skin',
    'M16 4C16 -10 30 -18 29 -34C28 -41 22 -43 16 -43.5L2 -44C-6 -44 -7 -33 1 -32L13 -30',
  ),
  nails('M1.5 -38.2L5 -38'),
);

/** A hand seen from the palm, with the thumb holding the folded fingers down. */
function counting(raised: string, folded: string): Drawing {
  return stack(
    inked('skin', PALM, fingers(raised)),
    inked('skin', fingers(folded)),
    THUMB_ACROSS,
    creases('M11 -26Q2 -20 2 -8'),
  );
}

/** The back of a hand with the index and middle fingers out. */
function twoFromBehind(raised: string, tips: string): Drawing {
  return stack(
    THUMB_BEHIND,
    inked('skin', PALM, fingers(raised), fingers('M8 -48V-59M19.8 -46V-54')),
    gaps('M14.5 -59v8'),
    nails(tips),
    TENDONS,
  );
}

export const HANDS = {
  palm: stack(
    inked(
      'skin',
      PALM,
      FOUR_FINGERS,
      thumb('M12 -13Q28 -21 33 -34Q36 -43 42 -50'),
    ),
    creases(
      'M22 -39Q4 -33 3 -11M-18 -39Q-4 -38 9 -46M-23 -63h5M-9.5 -72h5.5M4 -75h5.5M17 -72h5.5',
    ),
  ),
  back: stack(
    inked('skin', PALM, FOUR_FINGERS, thumb('M12 -13Q30 -22 32 -38L34 -53')),
    gaps('M26.5 -52L25.5 -38'),
    nails('M-20.4 -79v3M-6.8 -93v3M6.6 -99v3M20 -92v3'),
    TENDONS,
  ),
  spread: stack(
    inked(
      'skin',
      PALM,
      fingers('M-19.5 -45L-35 -75M-7 -50L-14 -92M6 -50L9 -98M19 -50L32 -89'),
      thumb('M12 -13Q28 -19 36 -28Q42 -36 51 -40'),
    ),
    nails(
      'M-35 -75l1.4 2.7M-14 -92l.5 3M9 -98l-.2 3M32 -89l-1 3M51 -40l-2.7 1.4',
    ),
    TENDONS,
  ),
  /** Flat and seen from the thumb's side, with the palm to the right. */
  edge: stack(
    inked(
      'skin',
      `M-16 4C-15 -14 -20 -34 -19 -50L7 -54C10 -40 17 -22 16 4${HEEL}`,
      ['M-14 -48L-14.5 -88M-8 -48V-101', 10],
      fingers('M1 -50L0 -97'),
      thumb('M9 -8Q17 -28 14 -42L13 -60'),
    ),
    gaps(
      'M-13.5 -93V-60M1 -103.5Q-5.5 -103 -5.5 -96L-5 -57M7 -64L6.5 -44Q6 -37 3 -32',
    ),
    nails('M13.5 -60v3'),
  ),
  ring: stack(
    inked(
      'skin',
      `M-16 4C-16 -8 -25 -16 -25 -32V-48Q-4 -60 19 -56C18 -40 22 -30 34 -26C28 -14 16 -8 16 4${HEEL}`,
      fingers(
        'M-19.5 -45Q-24 -62 -33 -77M-8 -50Q-10 -74 -15 -93M5 -52Q5 -78 10 -99M15 -48C18 -72 46 -73 52 -52',
      ),
      thumb('M10 -12C28 -15 46 -24 51.5 -39'),
    ),
    gaps('M47 -45.5L57 -46.5'),
    creases('M14 -34Q3 -27 2 -11M-18 -38Q-6 -37 5 -44'),
  ),
  thumbOut: stack(
    inked(
      'skin',
      `M-16 4C-16 -8 -22 -14 -32 -20C-40 -25 -46 -28 -59 -27C-71 -27 -72 -42 -59 -44C-48 -46 -38 -44 -28 -41L-25 -56H23L25 -30C25 -18 16 -10 16 4${HEEL}`,
    ),
    inked(
      'skin',
      fingers('M-20.5 -43V-64M-7.3 -40V-67M5.9 -41V-65M19.1 -43V-60'),
    ),
    creases(
      'M-22 -30Q-8 -28 2 -15M-47 -34v-6M-23 -56h5M-10 -58h5M3.5 -57h5M17 -54h4',
    ),
    nails('M-62 -33.5h4'),
  ),
  fist: stack(
    THUMB_BEHIND,
    inked('skin', PALM, [
      'M-19 -48V-60M-6.3 -50V-63M6.3 -50V-61M19 -48V-56',
      13,
    ]),
    gaps('M-12.7 -63v10M0 -64v10M12.7 -60v9'),
    creases(
      'M-22 -44q3 -3 6 0M-9.5 -46q3 -3 6 0M3.5 -45q3 -3 6 0M16 -42q3 -3 6 0',
    ),
  ),
  oneFinger: counting(
    'M19.8 -50V-98',
    'M-19.8 -52L-19 -39M-6.6 -58L-6 -38M6.6 -61V-40',
  ),
  twoFingers: twoFromBehind(
    'M-19.8 -50V-95M-6.6 -50V-101',
    'M-19.8 -95v3M-6.6 -101v3',
  ),
  vee: twoFromBehind(
    'M-19.5 -50L-35 -94M-6 -50L8 -98',
    'M-35 -94l1 3M8 -98l-1 3',
  ),
  threeFingers: counting(
    'M-7 -50L-16 -94M6.3 -50V-99M19.5 -50L28 -94',
    'M-20 -52L-15 -37',
  ),
  /** Seen from the thumb's side, with the fingers curling to the right. */
  beckoning: stack(
    inked('skin', fingers('M2 -44Q16 -60 38 -52')),
    inked('skin', fingers('M0 -48Q12 -74 42 -63')),
    inked('skin', fingers('M-4 -50Q6 -84 42 -74')),
    inked(
      'skin',
      `M-16 4C-15 -14 -20 -34 -16 -54L-5 -54C4 -46 17 -26 16 4${HEEL}`,
      fingers('M-11 -50Q-6 -88 32 -85'),
      thumb('M8 -10Q20 -16 26 -24L37 -29'),
    ),
    creases('M8 -30Q0 -24 1 -10'),
  ),
  /** Seen from above, with the little finger's edge straight to meet its twin. */
  cupped: stack(
    inked(
      'skin',
      `M-16 4C-18 -6 -25 -12 -27 -26L-30 -50L23 -56L27 -30C26 -14 16 -8 16 4${HEEL}`,
      fingers(
        'M-24 -46L-29 -76M-11 -50Q-12 -70 -19 -88M2.5 -52Q3 -74 -7 -92M16.5 -50Q18 -70 9 -85',
      ),
    ),
    flat(
      'hollow',
      'M-26.5 -24L-29.5 -50Q-6 -58 12 -48C14 -30 -6 -16 -26.5 -24Z',
    ),
    inked(
      'skin',
      'M18 -7C29 -16 35 -30 33 -42L30 -60C28 -69 17 -67 18 -58L19 -44Q12 -38 9 -29',
    ),
  ),
} satisfies Record<string, Drawing>;

export type Hand = keyof typeof HANDS;
