import {CANVAS, flat, inked, stack} from './drawing';

const SQUARE = `M0 0H${CANVAS}V${CANVAS}H0Z`;

export const UNDERWATER = stack(
  flat('water', SQUARE),
  flat('ripple', 'M0 138Q50 118 100 138T200 138V200H0Z'),
);

export const SKY = stack(
  flat('air', SQUARE),
  flat('white', ['M8 118H34M16 111H24M166 104H194M176 97H186', 12]),
);

/** Drawn over a diver who floats at the surface. */
export const WAVES = stack(
  inked(
    'sky',
    'M-10 172Q5 162 20 172T50 172T80 172T110 172T140 172T170 172T200 172T230 172V210H-10Z',
  ),
  flat('water', ['M20 188h20M88 191h26M156 187h20', 3]),
);

// The props below are centred on the origin.

const TANK = stack(
  inked('steel', ['M0 -24V-33M-5 -33H6', 4]),
  inked(
    'white',
    'M-13 -13C-13 -30 13 -30 13 -13V26Q13 30 9 30H-9Q-13 30 -13 26Z',
  ),
);

const airUpTo = (y: number): string =>
  `M-13 ${y}H13V26Q13 30 9 30H-9Q-13 30 -13 26Z`;

export const TANKS = {
  unknown: stack(
    TANK,
    flat('suit', ['M-6 -4C-6 -13 7 -13 7 -4C7 2 0 2 0 8M0 16v0.1', 4]),
  ),
  half: stack(TANK, flat('amber', airUpTo(2))),
  low: stack(TANK, flat('red', airUpTo(18))),
  empty: stack(TANK, flat('red', ['M-6 -3L6 11M6 -3L-6 11', 4.5])),
};

export const JELLYFISH = stack(
  flat('ink', [
    'M-10 2q-4 7 0 13t0 13M0 2q-4 8 0 16t0 16M10 2q-4 7 0 13t0 13',
    2.2,
  ]),
  inked('red', 'M-17 2C-19 -22 19 -22 17 2Q0 7 -17 2Z'),
);

export const BOAT = stack(
  inked('white', 'M-18 0V-14H6L14 0Z'),
  flat('suit', ['M-12 -7H-8M-1 -7H3', 4.5]),
  inked('amber', 'M-30 0L34 -3Q29 9 20 14H-26Z'),
  flat('suit', ['M-40 15q5 -4 10 0t10 0t10 0t10 0t10 0t10 0t10 0t10 0', 4]),
);
