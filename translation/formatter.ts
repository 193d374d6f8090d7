import type {TFunction} from 'i18next';
import type {SuitStep} from '../models/advice/steps';
import {type CalendarDate, localDateAt, localTimeAt} from '../models/calendar';
import {isPresent} from '../models/collections';
import type {Suit, Tank} from '../models/dives/dive';
import {AIR, presetOf} from '../models/dives/tanks';
import type {GearData} from '../models/gear/gear';
import {gearName} from '../models/gear/inventory';
import type {Language} from '../models/language';
import {
  feetAndInches,
  fromMetric,
  type Quantity,
  roundTo,
  shownValue,
  type Unit,
  unitOf,
  type UnitSystem,
  wearableLeadKg,
} from '../models/units';
import {i18n} from '.';

const DATE_STYLES = {
  /** 11 Dec 2026 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** 11 December 2026 */
  long: {day: 'numeric', month: 'long', year: 'numeric'},
  /** Fri, 11 Dec 2026 */
  withWeekday: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  dayAndMonth: {day: 'numeric', month: 'short'},
  monthAndYear: {month: 'long', year: 'numeric'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
  weekday: {weekday: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const NO_BREAK_SPACE = '\u00a0';
/** Russian's optional "year" after a date, for which a half-width field has no room. */
const YEAR_SUFFIX = /\sг\.$/;

/** "18:10 · with Marta", leaving out what is not there. */
export function joinFacts(
  ...facts: Array<string | null | undefined | false>
): string {
  return facts.filter(Boolean).join(' · ');
}

/** Stored values as text, in one language and unit system. */
export class Formatter {
  readonly t: TFunction;
  private readonly locale: string;
  private readonly numbers: Intl.NumberFormat;
  private readonly dates = new Map<DateStyle, Intl.DateTimeFormat>();

  constructor(
    readonly language: Language,
    readonly units: UnitSystem,
  ) {
    this.t = i18n.getFixedT(language);
    // Day first with the month in letters reads the same in every country.
    this.locale = language === 'en' ? 'en-GB' : language;
    this.numbers = new Intl.NumberFormat(this.locale, {
      useGrouping: false,
      maximumFractionDigits: 2,
    });
  }

  /** Without grouping, so that it can also be typed back. */
  number(value: number): string {
    return this.numbers.format(value);
  }

  unit(quantity: Quantity): string {
    return this.t(`units.${unitOf(quantity, this.units)}`);
  }

  /** A value that is already in the given unit. */
  inUnit(value: number, unit: Unit | 'hour'): string {
    return (
      this.number(value).replace('-', '−') +
      NO_BREAK_SPACE +
      this.t(`units.${unit}`)
    );
  }

  quantity(quantity: Quantity, stored: number): string;
  quantity(quantity: Quantity, stored: number | null): string | null;
  quantity(quantity: Quantity, stored: number | null): string | null {
    if (stored === null) {
      return null;
    }
    const unit = unitOf(quantity, this.units);
    if (unit === 'inch') {
      const {feet, inches} = feetAndInches(stored);
      return `${this.inUnit(feet, 'ft')} ${this.inUnit(inches, 'inch')}`;
    }
    return this.inUnit(shownValue(quantity, stored, this.units), unit);
  }

  /** The span of some values in whole units: "5–30 m", or "79 °F". */
  roughly(quantity: Quantity, stored: readonly number[]): string {
    const unit = unitOf(quantity, this.units);
    const shown = stored.map(value => roundTo(fromMetric(value, unit), 0));
    const [from, to] = [Math.min(...shown), Math.max(...shown)];
    const last = this.inUnit(to, unit);
    return from === to ? last : `${this.number(from)}–${last}`;
  }

  /** Advised lead, which in imperial comes in whole pounds. */
  advisedLead(kg: number): string {
    return this.quantity('lead', wearableLeadKg(kg, this.units));
  }

  /** Time under water: "48 min", "2 h 5 min", and from ten hours on "112 h". */
  totalTime(minutes: number): string {
    const hours = Math.floor(minutes / 60);
    const rest = this.inUnit(minutes % 60, 'min');
    if (hours === 0) {
      return rest;
    }
    const whole = this.inUnit(hours, 'hour');
    return hours >= 10 || minutes % 60 === 0 ? whole : `${whole} ${rest}`;
  }

  date(date: CalendarDate, style: DateStyle = 'medium'): string {
    const format =
      this.dates.get(style) ??
      new Intl.DateTimeFormat(this.locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
    this.dates.set(style, format);
    return format
      .format(new Date(`${date}T12:00:00Z`))
      .replace(YEAR_SUFFIX, '');
  }

  dateRange(start: CalendarDate, end: CalendarDate): string {
    if (start === end) {
      return this.date(end);
    }
    const isSameYear = start.slice(0, 4) === end.slice(0, 4);
    return `${this.date(start, isSameYear ? 'dayAndMonth' : 'medium')} – ${this.date(end)}`;
  }

  /** An instant, on this device's clock. */
  instant(epochMs: number): string {
    return `${this.date(localDateAt(epochMs))}, ${localTimeAt(epochMs)}`;
  }

  suit({suitType, suitThicknessMm}: Suit): string | null {
    const thickness = this.quantity('thickness', suitThicknessMm);
    if (suitType === null) {
      return thickness;
    }
    return thickness === null || suitType === 'none'
      ? this.t(`dive.suitTypes.${suitType}`)
      : this.t(`dive.suitsWithThickness.${suitType}`, {thickness});
  }

  suitStep(step: SuitStep): string {
    if (step === 'semidry' || step === 'drysuit') {
      return this.t(`dive.suitTypes.${step}`);
    }
    return step === '0'
      ? `0–${this.inUnit(1, 'mm')}`
      : this.inUnit(Number(step), 'mm');
  }

  /** Advice for a semidry also leaves room for a drysuit. */
  suggestedSuit(step: SuitStep): string {
    return step === 'semidry'
      ? this.t('dive.semidryOrDrysuit')
      : this.suitStep(step);
  }

  /** "AL80 · 11.1 L", or "Steel 12 L" for a tank with no trade name. */
  tank(tank: Tank): string | null {
    const volume = this.quantity('tankVolume', tank.tankLitres);
    const name = presetOf(tank)?.name;
    if (name) {
      return joinFacts(name, volume);
    }
    const material =
      tank.tankMaterial && this.t(`dive.tankMaterials.${tank.tankMaterial}`);
    return [material, volume].filter(isPresent).join(' ') || null;
  }

  /** Make and model, else the category. */
  gear(item: Pick<GearData, 'category' | 'make' | 'model'>): string {
    return gearName(item) ?? this.t(`gear.categories.${item.category}`);
  }

  gas(gas: string | null): string | null {
    return gas === AIR ? this.t('dive.air') : gas;
  }
}

const formatters = new Map<string, Formatter>();

/** Shared, because `Intl` objects are slow to build. */
export function formatterFor(language: Language, units: UnitSystem): Formatter {
  const key = `${language} ${units}`;
  const formatter = formatters.get(key) ?? new Formatter(language, units);
  formatters.set(key, formatter);
  return formatter;
}
