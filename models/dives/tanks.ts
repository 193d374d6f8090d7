import type {Tank, TankMaterial} from './dive';

export interface TankPreset {
  tankMaterial: TankMaterial;
  tankLitres: number;
  /** The US trade name, whose number is the tank's cubic feet. */
  name: string | null;
}

export const AL80: TankPreset = {
  name: 'AL80',
  tankMaterial: 'aluminium',
  tankLitres: 11.1,
};

export const TANK_PRESETS: readonly TankPreset[] = [
  {name: 'AL63', tankMaterial: 'aluminium', tankLitres: 9},
  AL80,
  {name: null, tankMaterial: 'aluminium', tankLitres: 12},
  {name: 'AL100', tankMaterial: 'aluminium', tankLitres: 13.1},
  {name: null, tankMaterial: 'steel', tankLitres: 10},
  {name: null, tankMaterial: 'steel', tankLitres: 12},
  {name: null, tankMaterial: 'steel', tankLitres: 15},
  {name: 'HP80', tankMaterial: 'steel', tankLitres: 10.2},
  {name: 'HP100', tankMaterial: 'steel', tankLitres: 12.9},
  {name: 'HP120', tankMaterial: 'steel', tankLitres: 15.3},
  {name: 'LP85', tankMaterial: 'steel', tankLitres: 13},
];

export function presetOf({
  tankMaterial,
  tankLitres,
}: Tank): TankPreset | undefined {
  return TANK_PRESETS.find(
    preset =>
      preset.tankMaterial === tankMaterial && preset.tankLitres === tankLitres,
  );
}

/** Stored in English in every language, and translated when shown. */
export const AIR = 'Air';
export const GAS_PRESETS = [AIR, 'EAN32', 'EAN36'] as const;
