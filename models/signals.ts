/** The chart of hand signals, in the order in which it is shown. */
export const SIGNAL_GROUPS = [
  {
    id: 'basics',
    signals: [
      'ok',
      'okSurface',
      'goUp',
      'goDown',
      'stop',
      'levelOff',
      'slowDown',
      'safetyStop',
    ],
  },
  {
    id: 'air',
    signals: ['howMuchAir', 'halfTank', 'lowOnAir', 'outOfAir', 'shareAir'],
  },
  {
    id: 'trouble',
    signals: ['somethingWrong', 'earProblem', 'cold', 'helpSurface', 'danger'],
  },
  {
    id: 'moving',
    signals: [
      'thatWay',
      'turnAround',
      'stayTogether',
      'comeHere',
      'look',
      'boat',
    ],
  },
] as const;

export type SignalGroup = (typeof SIGNAL_GROUPS)[number];
export type Signal = SignalGroup['signals'][number];

export const SIGNALS: readonly Signal[] = SIGNAL_GROUPS.flatMap(
  group => group.signals,
);
