export type Site = readonly [name: string, depthM: number, ...tags: string[]];

export interface Place {
  location: string;
  waterType: 'salt' | 'fresh';
  /** January to December, at depth. */
  monthlyTempC: readonly number[];
  sites: readonly Site[];
  notes: readonly string[];
}

export const PLACES = {
  kohTao: {
    location: 'Koh Tao',
    waterType: 'salt',
    monthlyTempC: [27, 28, 29, 30, 31, 30, 30, 29, 29, 29, 28, 27],
    sites: [
      ['Japanese Gardens', 10, 'reef'],
      ['Mango Bay', 11],
      ['Twins', 16, 'reef'],
      ['White Rock', 18, 'reef'],
      ['Chumphon Pinnacle', 28, 'pinnacle'],
      ['Green Rock', 18, 'swim-through'],
      ['Sail Rock', 26, 'pinnacle'],
      ['Shark Island', 19, 'reef'],
    ],
    notes: [
      'Blue-spotted ray under a ledge. Buoyancy is starting to make sense.',
      'Chased off by a titan triggerfish. Swim sideways, not up.',
      'Batfish kept us company all through the safety stop.',
    ],
  },
  gozo: {
    location: 'Gozo',
    waterType: 'salt',
    monthlyTempC: [16, 15, 15, 16, 18, 21, 24, 26, 25, 23, 21, 18],
    sites: [
      ['Blue Hole', 25, 'shore', 'wall'],
      ['Inland Sea', 22, 'shore', 'cavern'],
      ['Reqqa Point', 28, 'shore', 'wall'],
      ['Xlendi Bay', 13, 'shore'],
      ['P31', 19, 'wreck'],
      ['Santa Marija Caves', 12, 'cavern'],
    ],
    notes: [
      'Thirty metres of visibility and a blue that no photo gets right.',
      'Octopus rearranging the shells at its front door.',
      'Sharp thermocline on the way down. Bring the hood next time.',
    ],
  },
  dahab: {
    location: 'Dahab',
    waterType: 'salt',
    monthlyTempC: [22, 21, 21, 22, 24, 25, 27, 28, 27, 26, 25, 23],
    sites: [
      ['The Canyon', 29, 'shore', 'deep'],
      ['Lighthouse', 18, 'shore', 'reef'],
      ['Bells to Blue Hole', 28, 'wall', 'deep'],
      ['Eel Garden', 16, 'shore'],
      ['Gabr el Bint', 25, 'wall'],
      ['The Islands', 14, 'shore', 'reef'],
    ],
    notes: [
      'Lionfish hunting in a cloud of glassfish.',
      'Navigated the square and came back to the same rock.',
      'Anthias everywhere. Mint tea on the beach afterwards.',
    ],
  },
  lanzarote: {
    location: 'Lanzarote',
    waterType: 'salt',
    monthlyTempC: [19, 18, 18, 18, 19, 20, 21, 22, 23, 23, 21, 20],
    sites: [
      ['La Catedral', 29, 'cavern', 'deep'],
      ['Playa Chica', 14, 'shore'],
      ['Harbour Wrecks', 26, 'wreck'],
      ['Museo Atlántico', 13],
    ],
    notes: [
      'Angel shark buried in the sand, only the eyes showing.',
      'A seahorse on an old mooring rope.',
    ],
  },
  cozumel: {
    location: 'Cozumel',
    waterType: 'salt',
    monthlyTempC: [26, 26, 26, 27, 28, 28, 29, 29, 29, 29, 28, 27],
    sites: [
      ['Palancar Caves', 26, 'drift', 'swim-through'],
      ['Paso del Cedral', 17, 'drift'],
      ['Santa Rosa Wall', 27, 'drift', 'wall'],
      ['Tormentos', 18, 'drift'],
      ['C-53 Felipe Xicoténcatl', 23, 'wreck'],
      ['Paradise Reef', 13, 'reef'],
    ],
    notes: [
      'Splendid toadfish, at last. Heard it before we saw it.',
      'Hardly a fin kick all dive. An eagle ray passed going the other way.',
      'Nurse shark and a green moray sharing an overhang.',
    ],
  },
  attersee: {
    location: 'Attersee',
    waterType: 'fresh',
    monthlyTempC: [5, 4, 5, 6, 9, 12, 15, 16, 15, 12, 9, 6],
    sites: [
      ['Schwarze Brücke', 20, 'lake', 'wall'],
      ['Dixi', 15, 'lake'],
    ],
    notes: ['A pike hanging in the branches of a sunken tree.'],
  },
  bali: {
    location: 'Tulamben',
    waterType: 'salt',
    monthlyTempC: [29, 29, 29, 29, 29, 28, 27, 26, 27, 28, 29, 30],
    sites: [
      ['USAT Liberty', 27, 'wreck', 'shore'],
      ['Coral Garden', 15, 'reef'],
      ['Drop Off', 26, 'wall'],
      ['Seraya Secrets', 18, 'macro'],
      ['Boga Wreck', 29, 'wreck', 'deep'],
      ['Melasti', 17, 'macro'],
    ],
    notes: [
      'Bumphead parrotfish filing past, about twenty of them.',
      'Harlequin shrimp and five kinds of nudibranch.',
      'The guide found a pygmy seahorse. I found it a minute later.',
    ],
  },
  maldives: {
    location: 'South Ari Atoll',
    waterType: 'salt',
    monthlyTempC: [28, 28, 29, 30, 30, 29, 29, 28, 28, 28, 28, 28],
    sites: [
      ['Kudarah Thila', 27, 'pinnacle', 'current'],
      ['Rangali Madivaru', 17, 'mantas'],
      ['Broken Rock', 25, 'current'],
      ['Maamigili Beyru', 19, 'drift'],
      ['Kudhimaa Wreck', 28, 'wreck'],
      ['Dhigurah Arches', 20, 'reef'],
    ],
    notes: [
      'Hooked in and watched grey reef sharks for twenty minutes.',
      'Three mantas circling overhead. Forgot to take a picture.',
      'So many blue-striped snapper that I lost sight of the reef.',
    ],
  },
  bonaire: {
    location: 'Bonaire',
    waterType: 'salt',
    monthlyTempC: [26, 26, 26, 26, 27, 27, 27, 28, 29, 29, 28, 27],
    sites: [
      ['Hilma Hooker', 29, 'wreck', 'shore'],
      ['Salt Pier', 15, 'shore'],
      ['Karpata', 24, 'shore', 'wall'],
      ['1000 Steps', 18, 'shore', 'reef'],
      ['Alice in Wonderland', 25, 'shore', 'reef'],
      ['Bari Reef', 14, 'shore', 'macro'],
    ],
    notes: [
      'Reef squid in formation over the shallows.',
      'A tarpon as long as me followed us back.',
      'Yellow frogfish on a yellow sponge.',
    ],
  },
  marsaAlam: {
    location: 'Marsa Alam',
    waterType: 'salt',
    monthlyTempC: [24, 23, 23, 24, 26, 27, 29, 30, 29, 28, 27, 25],
    sites: [
      ['Shaab Marsa Alam', 21, 'reef'],
      ['Marsa Mubarak', 14, 'turtles'],
      ['Shaab Sharm', 28, 'wall'],
      ['Abu Ghusun', 17, 'wreck'],
      ['Shaab Claudia', 20, 'cavern'],
      ['House Reef', 16, 'shore', 'reef'],
    ],
    notes: [
      'Napoleon wrasse came over to look at us.',
      'Crocodilefish on the sand, and a giant moray being cleaned.',
      'Sent the buoy up without a tangle for once.',
    ],
  },
} satisfies Record<string, Place>;
