import type {GearCategory} from '../gear/gear';
import type {Profile} from '../profile';
import type {Rental, TripData} from './trip';

const LETTER_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];

/** What shops keep of each kind. Those without an entry come in one size. */
const SHOP_SIZES: Partial<Record<GearCategory, string[]>> = {
  bcd: LETTER_SIZES,
  wetsuit: LETTER_SIZES,
  fins: LETTER_SIZES,
  tank: ['10 L', '12 L', '15 L', 'AL80', 'AL100'],
  other: [],
};

export function isSized(rental: Rental): boolean {
  return rental.oneSize || rental.size !== null;
}

export function isRented(
  {rentals}: Pick<TripData, 'rentals'>,
  category: GearCategory,
): boolean {
  return rentals.some(rental => rental.category === category);
}

export function ownSize(
  category: GearCategory,
  {suitSize, shoeSizeEU}: Profile,
): string | null {
  if (category === 'fins') {
    return shoeSizeEU === null ? null : `EU ${shoeSizeEU}`;
  }
  return category === 'wetsuit' || category === 'bcd' ? suitSize : null;
}

/** The shop's usual sizes, after the diver's own if that is not among them. */
export function offeredSizes(
  category: GearCategory,
  profile: Profile,
): string[] {
  const own = ownSize(category, profile);
  const usual = SHOP_SIZES[category] ?? [];
  return own === null || usual.includes(own) ? usual : [own, ...usual];
}

export function newRental(category: GearCategory, profile: Profile): Rental {
  return {
    category,
    size: ownSize(category, profile),
    oneSize: !(category in SHOP_SIZES),
  };
}
