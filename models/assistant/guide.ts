// Model-written and approximate: typical figures, not checked with dive centres.
// Columns: id, area, season, water in °C from January, depths, current, level, dives needed, highlights.
// prettier-ignore
const ROWS = [
  ['bonaire', 'caribbean', [1, 12], [27, 26, 26, 27, 27, 27, 27, 28, 29, 29, 28, 27], [5, 30], 'mild', 'entry', 0, ['shore', 'reefs', 'turtles']],
  ['marsa-alam', 'egypt', [3, 11], [24, 23, 23, 24, 26, 27, 29, 30, 29, 28, 27, 25], [5, 30], 'mild', 'entry', 0, ['reefs', 'turtles', 'dolphins']],
  ['bali', 'indonesia', [4, 11], [29, 29, 29, 29, 28, 27, 26, 26, 26, 27, 29, 29], [5, 30], 'moderate', 'entry', 0, ['wrecks', 'macro', 'mantas']],
  ['koh-tao', 'thailand', [3, 9], [27, 28, 29, 30, 30, 30, 29, 29, 29, 29, 28, 27], [5, 28], 'mild', 'entry', 0, ['reefs', 'turtles', 'schools']],
  ['roatan', 'honduras', [3, 9], [27, 26, 27, 27, 28, 28, 29, 29, 29, 29, 28, 27], [6, 30], 'mild', 'entry', 0, ['walls', 'reefs', 'turtles']],
  ['great-barrier-reef', 'australia', [6, 12], [29, 29, 28, 27, 25, 24, 23, 23, 24, 26, 27, 28], [5, 30], 'mild', 'entry', 0, ['reefs', 'turtles', 'sharks']],
  ['sharm-el-sheikh', 'egypt', [3, 11], [23, 22, 22, 23, 25, 26, 27, 28, 27, 27, 25, 24], [8, 30], 'moderate', 'entry', 0, ['walls', 'reefs', 'wrecks']],
  ['grand-cayman', 'caribbean', [12, 7], [27, 26, 26, 27, 28, 29, 29, 30, 30, 29, 28, 27], [5, 30], 'mild', 'entry', 0, ['walls', 'rays', 'wrecks']],
  ['cozumel', 'mexico', [12, 8], [26, 26, 26, 27, 28, 28, 29, 29, 29, 29, 28, 27], [10, 30], 'moderate', 'entry', 0, ['drifts', 'walls', 'clearWater']],
  ['kona', 'hawaii', [1, 12], [25, 24, 24, 25, 25, 26, 26, 27, 27, 27, 26, 25], [8, 25], 'mild', 'entry', 0, ['mantas', 'volcanic', 'turtles']],
  ['belize', 'caribbean', [12, 6], [26, 26, 27, 27, 28, 29, 29, 29, 29, 29, 28, 27], [8, 30], 'mild', 'entry', 0, ['reefs', 'walls', 'sharks']],
  ['bahamas', 'atlantic', [11, 6], [24, 24, 24, 25, 26, 28, 29, 30, 29, 28, 26, 25], [6, 30], 'mild', 'entry', 0, ['sharks', 'wrecks', 'clearWater']],
  ['dahab', 'egypt', [3, 11], [22, 21, 21, 22, 23, 25, 26, 27, 26, 25, 24, 23], [5, 30], 'mild', 'entry', 0, ['shore', 'reefs', 'walls']],
  ['moalboal', 'philippines', [11, 5], [27, 26, 27, 28, 29, 30, 29, 29, 29, 29, 28, 28], [5, 30], 'mild', 'entry', 0, ['schools', 'turtles', 'walls']],
  ['key-largo', 'florida', [3, 8], [22, 23, 24, 25, 27, 29, 30, 30, 30, 28, 26, 24], [6, 30], 'moderate', 'entry', 0, ['reefs', 'wrecks', 'turtles']],
  ['zanzibar', 'tanzania', [7, 3], [28, 28, 29, 29, 28, 26, 25, 25, 25, 26, 27, 28], [8, 28], 'moderate', 'entry', 0, ['reefs', 'turtles', 'dolphins']],
  ['malta', 'mediterranean', [5, 11], [16, 15, 15, 16, 18, 22, 25, 26, 25, 23, 21, 18], [8, 35], 'mild', 'entry', 0, ['wrecks', 'caverns', 'shore']],
  ['lanzarote', 'spain', [1, 12], [19, 18, 18, 18, 19, 20, 21, 22, 23, 23, 21, 20], [6, 30], 'mild', 'entry', 0, ['volcanic', 'rays', 'shore']],
  ['madeira', 'portugal', [5, 11], [19, 18, 18, 18, 19, 21, 22, 23, 24, 23, 22, 20], [8, 32], 'mild', 'entry', 0, ['volcanic', 'schools', 'wrecks']],
  ['medes', 'spain', [5, 10], [13, 13, 13, 14, 16, 19, 22, 23, 22, 19, 17, 14], [8, 30], 'mild', 'entry', 0, ['schools', 'caverns', 'rays']],
  ['maldives', 'indianOcean', [12, 4], [28, 28, 29, 30, 30, 29, 29, 29, 28, 29, 29, 28], [10, 30], 'moderate', 'entry', 10, ['mantas', 'whaleSharks', 'drifts']],
  ['similan', 'thailand', [11, 4], [28, 28, 29, 30, 30, 29, 29, 29, 28, 28, 28, 28], [10, 30], 'moderate', 'entry', 10, ['reefs', 'schools', 'mantas']],
  ['fiji', 'pacific', [4, 11], [28, 29, 29, 28, 27, 26, 25, 25, 25, 26, 27, 28], [10, 30], 'moderate', 'entry', 10, ['reefs', 'sharks', 'drifts']],
  ['lembeh', 'indonesia', [1, 12], [27, 27, 28, 28, 28, 27, 26, 26, 26, 27, 28, 28], [5, 25], 'mild', 'entry', 10, ['macro']],
  ['malapascua', 'philippines', [12, 6], [27, 26, 27, 28, 29, 30, 29, 29, 29, 29, 28, 27], [12, 30], 'moderate', 'entry', 10, ['sharks', 'macro']],
  ['cenotes', 'mexico', [1, 12], [24, 24, 25, 25, 25, 25, 25, 25, 25, 25, 25, 24], [5, 18], 'mild', 'entry', 10, ['caverns', 'clearWater']],
  ['silfra', 'iceland', [1, 12], [2, 2, 2, 3, 3, 3, 4, 4, 3, 3, 2, 2], [5, 18], 'mild', 'entry', 10, ['clearWater', 'volcanic']],
  ['sipadan', 'malaysia', [3, 10], [27, 27, 28, 28, 29, 29, 29, 29, 29, 29, 29, 28], [10, 30], 'strong', 'advanced', 20, ['schools', 'turtles', 'walls']],
  ['tofo', 'mozambique', [1, 12], [27, 28, 27, 26, 25, 23, 22, 22, 23, 24, 25, 26], [12, 30], 'moderate', 'advanced', 20, ['mantas', 'whaleSharks', 'rays']],
  ['raja-ampat', 'indonesia', [10, 4], [28, 28, 28, 29, 29, 28, 27, 27, 28, 29, 29, 29], [8, 30], 'strong', 'advanced', 30, ['reefs', 'mantas', 'schools']],
  ['komodo', 'indonesia', [4, 11], [28, 28, 28, 28, 28, 27, 26, 26, 26, 27, 28, 28], [10, 30], 'strong', 'advanced', 30, ['mantas', 'drifts', 'reefs']],
  ['palau', 'pacific', [11, 5], [28, 28, 28, 29, 29, 29, 29, 28, 29, 29, 29, 29], [12, 30], 'strong', 'advanced', 30, ['sharks', 'walls', 'mantas']],
  ['chuuk', 'pacific', [12, 4], [28, 28, 28, 29, 29, 29, 29, 29, 29, 29, 29, 29], [15, 40], 'mild', 'advanced', 30, ['wrecks']],
  ['azores', 'portugal', [7, 10], [17, 16, 16, 16, 17, 19, 22, 23, 23, 21, 19, 18], [10, 35], 'strong', 'advanced', 30, ['rays', 'sharks', 'volcanic']],
  ['fakarava', 'frenchPolynesia', [4, 11], [28, 28, 29, 29, 28, 27, 26, 26, 26, 27, 27, 28], [15, 30], 'strong', 'advanced', 30, ['sharks', 'drifts', 'schools']],
  ['brother-islands', 'egypt', [5, 11], [24, 23, 23, 24, 25, 27, 28, 29, 28, 27, 26, 25], [15, 40], 'strong', 'advanced', 50, ['sharks', 'walls', 'wrecks']],
  ['socorro', 'mexico', [11, 5], [23, 22, 22, 23, 24, 25, 27, 28, 28, 28, 27, 25], [15, 35], 'strong', 'advanced', 50, ['mantas', 'sharks', 'dolphins']],
  ['galapagos', 'ecuador', [1, 12], [24, 25, 25, 25, 24, 22, 21, 20, 20, 21, 22, 23], [15, 30], 'strong', 'advanced', 50, ['sharks', 'whaleSharks', 'schools']],
  ['cocos-island', 'costaRica', [5, 12], [27, 28, 28, 28, 28, 27, 27, 27, 26, 26, 26, 27], [18, 35], 'strong', 'advanced', 50, ['sharks', 'rays', 'schools']],
  ['scapa-flow', 'scotland', [4, 10], [8, 7, 6, 7, 9, 11, 12, 13, 13, 12, 11, 9], [15, 45], 'mild', 'advanced', 50, ['wrecks']],
] as const;

type Row = (typeof ROWS)[number];
export type DestinationId = Row[0];

export interface Destination {
  id: DestinationId;
  area: Row[1];
  /** First and last month, from 1 to 12. It may run over New Year. */
  season: readonly [number, number];
  waterTempsC: readonly number[];
  /** Shallowest and deepest of the usual dives. */
  depthsM: readonly [number, number];
  current: Row[5];
  /** What most of its diving takes. Single sites may take more. */
  level: Row[6];
  minDives: number;
  highlights: ReadonlyArray<Row[8][number]>;
}

export const GUIDE: readonly Destination[] = ROWS.map(row => ({
  id: row[0],
  area: row[1],
  season: row[2],
  waterTempsC: row[3],
  depthsM: row[4],
  current: row[5],
  level: row[6],
  minDives: row[7],
  highlights: row[8],
}));

/** Skips an id that only a newer guide knows. */
export function findDestinations(ids: readonly string[]): Destination[] {
  return ids.flatMap(id => GUIDE.filter(destination => destination.id === id));
}
