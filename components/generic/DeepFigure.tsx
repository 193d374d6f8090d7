import type {ReactElement, ReactNode} from 'react';
import {type TextVariant, typeScale} from '../../stylesheets/tokens';
import {Column} from './Layout';
import {Text} from './Text';

/** The largest type in which the value fits half a panel. Words are wider than figures. */
function variantFor(value: string): TextVariant {
  if (value.length > 7) {
    return 'subtitle';
  }
  return /\d/.test(value) ? 'figure' : 'title';
}

interface Props {
  label: string;
  value: string;
  children?: ReactNode;
}

/** A large labelled figure on a `DeepPanel`. */
export function DeepFigure({label, value, children}: Props): ReactElement {
  const variant = variantFor(value);
  return (
    <Column role="group" aria-label={label}>
      <Text variant="label" color="white">
        {label}
      </Text>
      <Text
        variant={variant}
        color="white"
        maxFontSizeMultiplier={variant === 'figure' ? 1 : 1.2}
        style={{lineHeight: typeScale.figure.lineHeight}}>
        {value}
      </Text>
      {children}
    </Column>
  );
}
