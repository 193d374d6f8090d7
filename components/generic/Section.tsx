import type {ReactElement, ReactNode} from 'react';
import type {Space} from '../../stylesheets/tokens';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
  /** Between the children. List rows need none. */
  gap?: Space;
  children: ReactNode;
}

export function Section({title, trailing, gap, children}: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        </Column>
        {trailing}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
