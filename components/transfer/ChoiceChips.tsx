import type {ReactElement} from 'react';
import {joinFacts} from '../../translation/formatter';
import {Chip} from '../generic/Chip';
import {Row} from '../generic/Layout';
import type {Option} from '../generic/Segments';

interface Props<Value> {
  label: string;
  options: ReadonlyArray<Option<Value>>;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice of a few, lighter than segments where a screen has many such choices. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label} gap="xs">
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          spokenLabel={option.detail && joinFacts(option.label, option.detail)}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
