import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type KeyboardTypeOptions, Platform} from 'react-native';
import {
  parseTypedNumber,
  type Quantity,
  type Range,
  shownRange,
  shownValue,
  storedValue,
  unitOf,
} from '../../../models/units';
import {useFormat} from '../hooks/use-format';
import {TextBox} from './TextBox';
import {type FieldProps, useField} from './use-field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  allowed: string;
  range: Range;
  isWhole: boolean;
  unit?: string;
  toShown?: (stored: number) => number;
  toStored?: (typed: number) => number;
}

/** Text that is no number stays in the form as typed, for the schema to refuse. */
type Entry = number | string;

function keyboardFor({min}: Range, isWhole: boolean): KeyboardTypeOptions {
  if (min < 0) {
    // The decimal pad has no minus sign.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return isWhole ? 'number-pad' : 'decimal-pad';
}

const unchanged = (value: number): number => value;

function NumericInput<Values extends FieldValues>({
  allowed,
  range,
  isWhole,
  unit,
  toShown = unchanged,
  toStored = unchanged,
  ...field
}: Props<Values>): ReactElement {
  const format = useFormat();
  const {value, onChange, labelling, input} = useField<Entry, Values>(
    field,
    allowed,
  );
  const [typed, setTyped] = useState<{text: string; entry: Entry | null}>();

  // Only typing converts, so an untouched field keeps its stored value exactly.
  function type(text: string): void {
    const number = parseTypedNumber(text, range.max);
    const entry = number === null ? text.trim() || null : toStored(number);
    setTyped({text, entry});
    onChange(entry);
  }

  const stored =
    typeof value === 'number' ? format.number(toShown(value)) : (value ?? '');
  return (
    <TextBox
      {...labelling}
      {...input}
      unit={unit}
      keyboardType={keyboardFor(range, isWhole)}
      // The selection comes a moment after the focus, so in an empty field it would take a quick first digit.
      selectTextOnFocus={value !== null && !typed}
      value={typed?.entry === value ? typed.text : stored}
      onChangeText={type}
    />
  );
}

interface NumberProps<Values extends FieldValues> extends FieldProps<Values> {
  range: Range;
  unit?: string;
  allowsDecimals?: boolean;
}

/** A count or size that is the same in both unit systems. */
export function NumberField<Values extends FieldValues>({
  range,
  allowsDecimals = false,
  ...field
}: NumberProps<Values>): ReactElement {
  const {t} = useTranslation();
  return (
    <NumericInput
      {...field}
      allowed={t(allowsDecimals ? 'errors.range' : 'errors.wholeRange', {
        ...range,
      })}
      range={range}
      isWhole={!allowsDecimals}
    />
  );
}

/** A measured value: typed in the diver's units, held in metric. */
export function QuantityField<Values extends FieldValues>({
  quantity,
  ...field
}: FieldProps<Values> & {quantity: Quantity}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const range = shownRange(quantity, format.units);
  const isWhole = quantity === 'duration';
  return (
    <NumericInput
      // A sync can switch the units, and a typed 60 ft must not then read 60 m.
      key={format.units}
      {...field}
      unit={format.unit(quantity)}
      allowed={t(isWhole ? 'errors.wholeRange' : 'errors.range', {
        min: range.min,
        max: format.inUnit(range.max, unitOf(quantity, format.units)),
      })}
      range={range}
      isWhole={isWhole}
      toShown={stored => shownValue(quantity, stored, format.units)}
      toStored={typed => storedValue(quantity, typed, format.units)}
    />
  );
}
