export const gear = {
  categories: {
    regulator: 'Regulator',
    bcd: 'BCD',
    computer: 'Computer',
    wetsuit: 'Wetsuit',
    mask: 'Mask',
    fins: 'Fins',
    tank: 'Tank',
    torch: 'Torch',
    other: 'Other',
  },
} as const;
