import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Text} from './Text';

interface Props {
  mark: string;
  /** Read out in place of the mark. */
  label: string;
  tone: 'amber' | 'red';
}

/** Sits on the corner of a tab's icon. */
export function TabBadge({mark, label, tone}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={[styles.badge, styles[tone]]}>
      <Text
        variant="caption"
        weight="bold"
        color={tone === 'red' ? 'page' : 'navy'}
        allowFontScaling={false}>
        {mark}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  amber: {backgroundColor: theme.amberFill},
  red: {backgroundColor: theme.red},
}));
