export const signals = {
  title: 'Hand signals',
  reminder:
    'These are reminders, not training. Signals vary, so agree on them in the briefing.',
  how: 'How to make it',
  meaning: 'What it means',
  position: '{{position}} of {{total}}',
  groups: {basics: 'Basics', air: 'Air', trouble: 'Trouble', moving: 'Moving'},
  chart: {
    ok: {
      name: 'OK',
      how: 'Touch your thumb to your index finger to make a ring. Keep the other three up.',
      meaning: 'Both “Are you OK?” and “I’m OK”. Always answer it.',
    },
    okSurface: {
      name: 'OK at the surface',
      how: 'Curve both arms above your head until your fingertips meet.',
      meaning: 'Tells the boat or the shore, from far away, that all is well.',
    },
    goUp: {
      name: 'Go up, end the dive',
      how: 'Close your hand and point your thumb at the surface.',
      meaning: 'Let’s ascend. Under water, a thumb up never means “good”.',
    },
    goDown: {
      name: 'Go down',
      how: 'Close your hand and point your thumb at the bottom.',
      meaning: 'Let’s start the descent, or go deeper.',
    },
    stop: {
      name: 'Stop',
      how: 'Hold one open hand upright and show your buddy its palm.',
      meaning: 'Stay where you are and wait for my next signal.',
    },
    levelOff: {
      name: 'Level off',
      how: 'With your palm facing down, glide a flat hand from side to side.',
      meaning: 'Stay at this depth.',
    },
    slowDown: {
      name: 'Slow down',
      how: 'With your palm facing down, press a flat hand gently downward a few times.',
      meaning: 'Swim more slowly and take it easy.',
    },
    safetyStop: {
      name: 'Safety stop',
      how: 'Hold one hand flat and raise three fingers of the other beneath it.',
      meaning: 'Hold at safety stop depth for three minutes before we surface.',
    },
    howMuchAir: {
      name: 'How much air?',
      how: 'Open one hand and tap its palm with two fingers of the other.',
      meaning: 'Read your gauge and show me your pressure.',
    },
    halfTank: {
      name: 'Half a tank',
      how: 'Lay one flat hand across the fingertips of the other, like the letter T.',
      meaning: 'I have about half of my air left.',
    },
    lowOnAir: {
      name: 'Low on air',
      how: 'Close your hand and hold it to your chest.',
      meaning: 'I’m down to my reserve. It’s time to go up together.',
    },
    outOfAir: {
      name: 'Out of air',
      how: 'Sweep a flat hand back and forth in front of your throat.',
      meaning: 'An emergency: I have nothing to breathe and need your air now.',
    },
    shareAir: {
      name: 'Share air',
      how: 'Bring your fingers toward your own mouthpiece, again and again.',
      meaning: 'Give me a regulator to breathe from.',
    },
    somethingWrong: {
      name: 'Something is wrong',
      how: 'Spread your fingers, palm down, and tilt your hand from side to side. Then point at the cause.',
      meaning: 'I have a problem and need your attention.',
    },
    earProblem: {
      name: 'Ear won’t clear',
      how: 'Point at your ear with your index finger.',
      meaning: 'I can’t equalise. Wait, and don’t go deeper.',
    },
    cold: {
      name: 'I’m cold',
      how: 'Cross your arms over your chest and rub your upper arms.',
      meaning: 'I’m getting chilled and may need to end the dive.',
    },
    helpSurface: {
      name: 'Help, at the surface',
      how: 'Swing one arm above your head in wide sweeps.',
      meaning:
        'An emergency: come and get me. Never wave like this to say hello.',
    },
    danger: {
      name: 'Danger there',
      how: 'Stretch out your arm and aim your fist at the hazard.',
      meaning: 'Something over there could hurt you. Keep away from it.',
    },
    thatWay: {
      name: 'Go that way',
      how: 'Close your hand and point your thumb where you want to go.',
      meaning: 'Let’s swim in this direction.',
    },
    turnAround: {
      name: 'Turn around',
      how: 'Point your index finger up and draw circles with it.',
      meaning: 'Let’s turn and head back.',
    },
    stayTogether: {
      name: 'Stay with your buddy',
      how: 'Bring your two index fingers together so that they lie next to each other.',
      meaning: 'You are too far apart. Get close to your buddy and stay there.',
    },
    comeHere: {
      name: 'Come here',
      how: 'Turn your palm up and curl your fingers toward yourself.',
      meaning: 'Swim over to me.',
    },
    look: {
      name: 'Look',
      how: 'Point two fingers at your mask, then point at what you want seen.',
      meaning: 'Look over there. If I point at myself, watch me.',
    },
    boat: {
      name: 'Boat',
      how: 'Cup your hands and join them, like a hull.',
      meaning: 'Where is the boat? With a direction: the boat is that way.',
    },
  },
} as const;
