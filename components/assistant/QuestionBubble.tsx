import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Text} from '../generic/Text';

export function QuestionBubble({text}: {text: string}): ReactElement {
  return (
    <View style={useStyles().bubble}>
      <Text color="white" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    borderBottomRightRadius: radius.small,
    backgroundColor: theme.sea,
  },
}));
