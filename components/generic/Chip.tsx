import type {ReactElement} from 'react';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {type Glyph, Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Read out where the label alone does not say what a tap does. */
  spokenLabel?: string;
  onPress: () => void;
  icon?: Glyph;
  /** Set on chips that are one choice among several. */
  selected?: boolean;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  icon,
  selected,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onAction' : 'action';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.target}>
      <Row style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon glyph={icon} color={ink} size={16} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  target: {maxWidth: '100%'},
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: theme.panel,
  },
  selected: {backgroundColor: theme.action},
  label: {flexShrink: 1},
}));
