import type {Chance} from './chance';
import type {Drawing} from './records';
import {
  branchingCoral,
  domeCoral,
  fish,
  several,
  SHARK,
  tubeSponge,
  TURTLE,
} from './sea-life';

const WIDTH = 1200;
const HEIGHT = 900;
const CORALS = [branchingCoral, branchingCoral, domeCoral, tubeSponge];
const CORAL_COLOURS = [
  '#f2766b',
  '#f5a742',
  '#c96fb4',
  '#8d78d6',
  '#e8d28a',
  '#4fbfa5',
];

function at(
  x: number,
  y: number,
  scale: number,
  degrees: number,
  shapes: string,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shapes}</g>`;
}

function water(surface: string, deep: string, chance: Chance): string {
  const sunX = chance.between(300, 900);
  return `
    <radialGradient id="sea" gradientUnits="userSpaceOnUse" cx="${sunX}" cy="-120" r="1150">
      <stop stop-color="#f0fdff"/><stop offset=".3" stop-color="${surface}"/><stop offset="1" stop-color="${deep}"/>
    </radialGradient>
    <linearGradient id="ray" x2="0" y2="1">
      <stop stop-color="#fff" stop-opacity=".22"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sea)"/>
    ${several(9, index => at(sunX, -260, chance.between(0.8, 1.2), index * 10 - chance.between(36, 44), '<path d="M0 0-45 950H45Z" fill="url(#ray)"/>'))}
    ${several(60, () => `<circle cx="${chance.between(0, WIDTH)}" cy="${chance.between(0, HEIGHT)}" r="${chance.between(1, 3)}" fill="#fff" fill-opacity=".25"/>`)}`;
}

function ridge(top: number, colour: string, chance: Chance): string {
  const humps = several(
    12,
    () => `q50 ${-chance.between(10, 70)} 100 ${chance.between(-22, 22)}`,
  );
  return `<path d="M0 ${HEIGHT}V${top}${humps}V${HEIGHT}Z" fill="${colour}"/>`;
}

function shoal(
  count: number,
  shapes: string,
  size: number,
  chance: Chance,
): string {
  return several(count, () =>
    at(
      chance.between(60, 1140),
      chance.between(140, 620),
      size * chance.between(0.5, 1.2),
      chance.between(-22, 6),
      shapes,
    ),
  );
}

function distantFish(chance: Chance): string {
  return shoal(30, fish('#0b5d8f55', '#0b5d8f55'), 0.4, chance);
}

const SCENES = {
  reef: (chance: Chance) => [
    water('#3cc4e6', '#075a93', chance),
    distantFish(chance),
    ridge(640, '#0a5585', chance),
    several(9, index =>
      at(
        index * 150,
        680,
        chance.between(0.6, 1),
        0,
        branchingCoral('#0a5585', chance),
      ),
    ),
    ridge(770, '#123f5e', chance),
    several(20, index =>
      at(
        (index % 10) * 130 + chance.between(-30, 60),
        index < 10 ? 810 : 915,
        chance.between(0.8, 1.3),
        chance.between(-10, 10),
        chance.oneOf(CORALS)(chance.oneOf(CORAL_COLOURS), chance),
      ),
    ),
    shoal(34, fish('#ff8a3d', '#ffb765'), 0.95, chance),
  ],
  shark: (chance: Chance) => [
    water('#2aa5e0', '#04305c', chance),
    distantFish(chance),
    ridge(830, '#052c50', chance),
    at(600, 430, 1.3, -7, SHARK),
    several(5, index =>
      at(
        700 + index * 60,
        600 + chance.between(-40, 50),
        0.6,
        -8,
        fish('#d5e6ee', '#17364a'),
      ),
    ),
  ],
  school: (chance: Chance) => [
    water('#1f93d2', '#042446', chance),
    several(170, index => {
      const radius = 110 + index * 2.2;
      const swimmer = at(
        0,
        -radius,
        radius / 420,
        4,
        fish(chance.oneOf(['#cfe6f0', '#9cc6dc', '#6ba5c6']), '#f3cf4a'),
      );
      return at(600, 430, 1, index * 137.5 + chance.between(-3, 3), swimmer);
    }),
  ],
  turtle: (chance: Chance) => [
    water('#4fd6d2', '#0a7096', chance),
    distantFish(chance),
    ridge(700, '#16809a', chance),
    '<path d="M0 900V770Q400 715 1200 780V900Z" fill="#a9c9b4"/>',
    several(220, () =>
      at(
        chance.between(0, WIDTH),
        chance.between(790, 920),
        chance.between(0.5, 1.2),
        chance.between(-14, 14),
        `<path d="M0 0Q-14-50 12-100-2-50 9 0Z" fill="${chance.oneOf(['#2f8f6b', '#1f755c', '#55a970'])}"/>`,
      ),
    ),
    at(570, 420, 1.5, -12, TURTLE),
  ],
};

export type SceneName = keyof typeof SCENES;

export function drawScene(name: SceneName, chance: Chance): Drawing {
  return {width: WIDTH, height: HEIGHT, shapes: SCENES[name](chance).join('')};
}
