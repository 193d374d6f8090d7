import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {type Glyph, Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  /** A second line, where there is room for one. */
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: ReadonlyArray<Option<Value>>;
  value: Value | null;
  /** Also called for the chosen segment, so that a second tap can clear it. */
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onAction' : 'text';
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}>
            {option.icon && <Icon glyph={option.icon} color={ink} size={17} />}
            <Text
              variant="label"
              color={ink}
              align="center"
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: theme.panel,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: theme.action},
  label: {flexShrink: 1},
}));
