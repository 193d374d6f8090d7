import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, TOUCH_SIZE} from '../../stylesheets/tokens';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  /** Sits beside the title, or under it when the two do not fit. */
  children?: ReactNode;
}

export function PageTitle({title, subtitle, children}: Props): ReactElement {
  return (
    <View>
      <View style={styles.line}>
        <Text
          role="heading"
          variant="title"
          color="action"
          style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {subtitle ? (
        <Text variant="secondary" color="quiet">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: {flexShrink: 1, maxWidth: '100%'},
});
