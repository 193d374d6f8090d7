import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement, ReactNode} from 'react';
import {radius, space, TOUCH_SIZE} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {useAnnouncement} from '../hooks/use-announcement';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {Text} from '../Text';
import {useInvalidFieldRef} from './ErrorScroller';

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, and its error or hint under it. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Labelling & {children: ReactNode}): ReactElement {
  const ref = useInvalidFieldRef(Boolean(error));
  return (
    <Column ref={ref} gap="xs">
      <Text variant="label" color="action">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" role="alert">
      <Icon glyph={CircleAlert} color="red" size={16} />
      <Column fill>
        <Text variant="secondary" color="red">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

interface BoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldBox({
  isFocused,
  isInvalid,
  children,
}: BoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  box: {
    minHeight: TOUCH_SIZE + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.fieldEdge,
    backgroundColor: theme.page,
  },
  focused: {
    borderColor: theme.action,
    boxShadow: `inset 0 0 0 1px ${theme.action}`,
  },
  invalid: {borderColor: theme.red, boxShadow: `inset 0 0 0 1px ${theme.red}`},
}));
