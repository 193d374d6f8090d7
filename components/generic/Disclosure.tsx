import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Icon} from './Icon';
import {Column, Divider, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  /** What is folded away, in a line or two. */
  summary?: string | null;
  initiallyOpen?: boolean;
  /** Unfolds it, so that a field's error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  summary,
  initiallyOpen = false,
  hasError = false,
  children,
}: Props): ReactElement {
  const [isOpen, setOpen] = useState(initiallyOpen);
  if (hasError && !isOpen) {
    setOpen(true);
  }
  return (
    <Column gap="xs">
      <Divider />
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row>
          <Column fill>
            <Text weight="semibold" color="action">
              {title}
            </Text>
            {summary && !isOpen ? (
              <Text variant="secondary" color="quiet">
                {summary}
              </Text>
            ) : null}
          </Column>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isOpen && <Column gap="md">{children}</Column>}
    </Column>
  );
}
