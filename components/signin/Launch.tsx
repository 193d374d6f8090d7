import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../stylesheets/use-theme';
import {Mark} from '../generic/Mark';

/** Continues the native launch screen while the database opens. */
export function Launch(): ReactElement {
  return (
    <View style={useStyles().launch}>
      <Mark size={120} />
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.bar,
  },
}));
