import {median} from '../collections';
import type {Guess} from './guess';
import type {ColumnFacts} from './guess-units';
import {TIME_UNITS, type TimeUnit, TOO_MANY_HOURS} from './values/durations';
import {readNumber} from './values/numbers';

/** What a column of bare numbers counts, by the size that its typical value stays under. */
const UNITS_BY_SIZE: Array<[under: number, Guess<TimeUnit>]> = [
  [0.2, {value: 'days', isSure: true}],
  [2, {value: 'hours', isSure: false}],
  [TOO_MANY_HOURS, {value: 'minutes', isSure: false}],
  [240, {value: 'minutes', isSure: true}],
  [900, {value: 'minutes', isSure: false}],
];

export function guessTimeUnit(
  {field, header, values}: ColumnFacts,
  columns: readonly ColumnFacts[],
): Guess<TimeUnit> {
  const numbers = values
    .map(cell => readNumber(cell.replace(/\s(?=\d{3}$)/, '')))
    .filter((value): value is number => Boolean(value));
  const typical = median(numbers) ?? 0;
  const bySize = UNITS_BY_SIZE.find(([under]) => typical < under)?.[1] ?? {
    value: 'seconds',
    isSure: true,
  };
  const stated = TIME_UNITS.find(unit =>
    header.units.some(named => named === unit),
  );

  if (field === 'sampleTime') {
    const isSeconds = numbers.length > 0 && numbers.every(Number.isInteger);
    return {
      value: stated ?? (isSeconds ? 'seconds' : 'minutes'),
      isSure: !!stated || numbers.length === 0,
    };
  }
  if (numbers.length > 0 && bySize.value === 'days') {
    return bySize;
  }
  const firstParts = values
    .filter(cell => /^\d+:\d+$/.test(cell))
    .map(cell => parseInt(cell, 10));
  const hourLikeCount = firstParts.filter(part => part < TOO_MANY_HOURS).length;
  const isHourLike = hourLikeCount > 0 && hourLikeCount === firstParts.length;

  // Among 45 and 52, 1:05 is h:mm. Under `hours`, such numbers remain minutes.
  const hasBareMinutes =
    bySize.value === 'minutes' &&
    numbers.every(value => value >= TOO_MANY_HOURS);
  if (isHourLike && hasBareMinutes) {
    return {value: 'hours', isSure: true};
  }
  if (stated) {
    return {value: stated, isSure: true};
  }
  if (numbers.length * 2 > values.length) {
    // Shearwater's "Max Time" counts seconds without saying so.
    const hasSamples = columns.some(column => column.field === 'sampleTime');
    return header.terms.has('max') && (hasSamples || !bySize.isSure)
      ? {value: 'seconds', isSure: true}
      : bySize;
  }
  return isHourLike
    ? {value: 'hours', isSure: true}
    : {value: 'minutes', isSure: hourLikeCount * 2 <= firstParts.length};
}
