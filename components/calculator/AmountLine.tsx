import type {ReactElement} from 'react';
import type {ThemeColor} from '../../stylesheets/themes';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';

interface Props {
  label: string;
  amount: string;
  color?: ThemeColor;
  isTotal?: boolean;
}

export function AmountLine({
  label,
  amount,
  color,
  isTotal,
}: Props): ReactElement {
  return (
    <Row gap="md" role="group" aria-label={label}>
      <Column fill>
        <Text variant={isTotal ? 'label' : 'secondary'} color={color}>
          {label}
        </Text>
      </Column>
      <Text weight={isTotal ? 'bold' : 'semibold'} color={color}>
        {amount}
      </Text>
    </Row>
  );
}
