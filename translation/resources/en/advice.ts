export const advice = {
  suit: 'Suit',
  isStandard: 'The standard here',
  standardIs: 'Standard is {{suit}}',
  startingLead: 'Starting lead',
  addWeight: 'Add your weight in profile',
  loggedWeight_one: 'Your logged weight {{lead}} ({{count, number}} dive)',
  loggedWeight_other: 'Your logged weight {{lead}} ({{count, number}} dives)',
  forThisKit: 'With this kit {{lead}}',
  needsTemperature: 'Enter the water temperature to get advice.',
  needsWeight: 'Needed for the lead',
  why: {
    movedUp: 'Thicker for you: you were cold at {{temperature}} ({{suit}}).',
    coldInDrysuit:
      'You were cold at {{temperature}} even in a drysuit. Wear warmer layers under it.',
    confirmedByCold:
      'Your log agrees: you were cold in less at {{temperature}} ({{suit}}).',
    movedDown: 'Thinner for you: you were warm at {{temperature}} ({{suit}}).',
    confirmedByOk:
      'Your log agrees: you felt OK at {{temperature}} ({{suit}}).',
    unchanged:
      'Your dives in water like this give no reason to change the standard.',
    noData:
      'No rated dives in water like this yet. Tap Cold, OK or Warm on your dives, and this advice learns from them.',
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
  citedDives_one: '{{count, number}} dive behind this suit',
  citedDives_other: '{{count, number}} dives behind this suit',
  comfort: 'Your comfort',
  chart:
    'Chart of how your dives felt, by water temperature and suit. The figures follow.',
  window: 'Your dives from {{from}} to {{to}}, the shaded band:',
  emptyWindow:
    'You have no rated dives from {{from}} to {{to}}, the shaded band.',
  times: {
    cold: '{{times}}× cold',
    ok: '{{times}}× OK',
    warm: '{{times}}× warm',
  },
  rateTitle: 'How did these feel?',
  unrated_one: '{{count, number}} dive needs one tap to shape your advice.',
  unrated_other:
    '{{count, number}} dives need one tap each to shape your advice.',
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
    'What you wore on {{count}} recent dive, adjusted for this suit, tank and water.',
  personalHint_other:
    'What you wore on {{count}} recent dives, adjusted for this suit, tank and water.',
  startingPoint:
    'This is a starting point: do a weight check on your first dive. A hood, gloves or a second layer need more lead.',
  check: {
    title: 'How to do a weight check',
    surface:
      'At the surface, empty your BCD and hold a normal breath. The water should be at eye level.',
    adjust:
      'Breathe out. If you don’t sink, add lead. If you sank before that, take some off.',
    end: 'You will breathe away about {{gas}} of gas, so check again at the end: at {{depth}}, with about {{pressure}} and an empty BCD, you should hover.',
  },
  logWithKit: 'Log a dive with this kit',
  use: 'Use the advice: {{kit}}',
} as const;
