import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Text} from '../generic/Text';

/** Which dive of the day this is. */
export function OrdinalTile({ordinal}: {ordinal: number}): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Text weight="bold" color="onAction" align="center">
        {ordinal}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  tile: {
    minWidth: 30,
    padding: space.xs,
    borderRadius: radius.small,
    backgroundColor: theme.action,
  },
}));
