import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Icon} from './Icon';

/** The box of a row that can be ticked. The row is the control. */
export function CheckMark({checked}: {checked: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon glyph={Check} color="onAction" size={18} />}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: theme.fieldEdge,
  },
  checked: {backgroundColor: theme.action, borderColor: theme.action},
}));
