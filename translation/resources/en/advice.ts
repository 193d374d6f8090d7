export const advice = {
  suit: 'Suit',
  suitFor: 'Suit for {{temperature}}',
  // Stands under the word "Semidry".
  orDrysuit: '7 mm or drysuit',
  isStandard: 'The standard choice',
  standardIs: 'Standard is {{suit}}',
  startingLead: 'Starting lead',
  addWeight: 'Add your weight in profile',
  loggedWeight_one: 'Your logged weight ({{count, number}} dive)',
  loggedWeight_other: 'Your logged weight ({{count, number}} dives)',
  needsTemperature: 'Enter the water temperature to get advice.',
  needsWeight: 'Needed for the lead',
  why: {
    movedUp: 'Thicker for you: you were cold at {{temperature}} ({{suit}}).',
    coldInDrysuit:
      'You were cold at {{temperature}} even in a drysuit. Wear warmer layers under it.',
    confirmedByCold:
      'Don’t go thinner: you were cold at {{temperature}} ({{suit}}).',
    movedDown: 'Thinner for you: you were warm at {{temperature}} ({{suit}}).',
    confirmedByOk:
      'Your log agrees: you felt OK at {{temperature}} ({{suit}}).',
    unchanged:
      'Your dives in water like this give no reason to change the standard.',
    noData:
      'No rated dives in water like this yet. Mark your dives Cold, OK or Warm, and this advice learns from them.',
  },
  caution:
    'Take care: you were cold in warmer water, at {{temperature}} ({{suit}}).',
  drysuitWater: 'This is drysuit water, and a drysuit needs training.',
  drysuitTraining: 'A drysuit needs training.',
  colder: 'One degree colder',
  warmer: 'One degree warmer',
  suitWorn: 'Suit to wear',
  suggestedSuit: 'As suggested',
  suitKinds: {
    '0': 'No suit, or a rash guard',
    '3': 'Shorty or full suit',
    '5': 'Shorty or full suit',
    '7': 'Full suit',
    semidry: '7 mm with seals',
    drysuit: 'With an undersuit',
  },
  saveToProfile: 'Save to my profile',
  ownedSuit: 'Your own suit fits this advice',
  rentalSize: 'Rental size about {{size}}',
  rentalSizeHint: 'From your height and weight. Try it on.',
  citedDives_one: '{{count, number}} dive behind this advice',
  citedDives_other: '{{count, number}} dives behind this advice',
  newestShown: 'These are the newest.',
  comfort: 'Your comfort',
  chart:
    'Chart of how your dives felt, by water temperature and suit. The figures follow.',
  chartHint: 'Tap the chart to try another temperature.',
  window: 'In the shaded band, {{from}} to {{to}}:',
  emptyWindow: 'No rated dives in the shaded band, {{from}} to {{to}}.',
  times: {
    cold: '{{times}}× cold',
    ok: '{{times}}× OK',
    warm: '{{times}}× warm',
  },
  rateTitle: 'How did these feel?',
  unrated_one: '{{count, number}} dive needs one tap to shape your advice.',
  unrated_other:
    '{{count, number}} dives need one tap each to shape your advice.',
  allRated: 'That’s all of them. They now shape your advice.',
  undoRating: 'Undo the last rating',
  breakdown: 'How {{lead}} adds up',
  terms: {
    body: '{{suit}}: {{percent}}% of your weight',
    drysuit: 'Air in the drysuit',
    freshWater: 'Fresh water',
    steelTank: 'Steel tank',
    largeAluminiumTank: 'Aluminium tank of 12 L or more',
  },
  rounded: 'Rounded, never below zero',
  personal: 'From your log, for this kit',
  personalHint_one:
    'The {{lead}} from your log is what you wore on {{count}} recent dive, adjusted for this suit, tank and water.',
  personalHint_other:
    'The {{lead}} from your log is what you wore on {{count}} recent dives, adjusted for this suit, tank and water.',
  startingPoint:
    'The lead is a starting point: do a weight check on your first dive. A hood, gloves or a second layer need more lead.',
  check: {
    title: 'Weight check',
    surface:
      'At the surface, empty your BCD and hold a normal breath. The water should be at eye level.',
    adjust:
      'Breathe out. If you don’t sink, add lead. If you sank before that, take some off.',
    end: 'You will breathe away about {{gas}} of gas, so check again at the end: at {{depth}}, with about {{pressure}} and an empty BCD, you should hover.',
  },
  logWithKit: 'Log a dive with this kit',
  use: 'Use the advice: {{kit}}',
} as const;
