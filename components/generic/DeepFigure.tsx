import type {ReactElement, ReactNode} from 'react';
import {typeScale} from '../../stylesheets/tokens';
import {Column} from './Layout';
import {Text} from './Text';

/** Anything longer would not fit half a panel at full size. */
const FULL_SIZE_LETTERS = 7;

interface Props {
  label: string;
  value: string;
  children?: ReactNode;
}

/** A large labelled figure on a `DeepPanel`. */
export function DeepFigure({label, value, children}: Props): ReactElement {
  return (
    <Column role="group" aria-label={label}>
      <Text variant="label" color="white">
        {label}
      </Text>
      <Text
        variant={value.length > FULL_SIZE_LETTERS ? 'subtitle' : 'figure'}
        color="white"
        maxFontSizeMultiplier={1.2}
        style={{lineHeight: typeScale.figure.lineHeight}}>
        {value}
      </Text>
      {children}
    </Column>
  );
}
