/** Typical unisex rental sizes, each with the weight and height at which it ends. Model-written and rough. */
const SIZES = [
  {name: 'XS', underKg: 56, underCm: 161},
  {name: 'S', underKg: 66, underCm: 170},
  {name: 'M', underKg: 77, underCm: 178},
  {name: 'L', underKg: 88, underCm: 185},
  {name: 'XL', underKg: 100, underCm: 191},
  {name: 'XXL', underKg: 112, underCm: 197},
] as const;
const LARGEST = '3XL';

/** A size to ask for first. Girth decides the fit more than length, so weight counts twice. */
export function roughSuitSize(bodyWeightKg: number, heightCm: number): string {
  const byWeight = SIZES.filter(size => bodyWeightKg >= size.underKg).length;
  const byHeight = SIZES.filter(size => heightCm >= size.underCm).length;
  return SIZES[Math.round((2 * byWeight + byHeight) / 3)]?.name ?? LARGEST;
}
