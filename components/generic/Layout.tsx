import {Children, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space, type Space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {useIsLargeText} from './hooks/use-large-text';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({gap, fill, style, ...rest}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[gap && {gap: space[gap]}, fill && styles.fill, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: Props & {wrap?: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

/** Children of equal width, side by side. With large text they are stacked instead. */
export function SideBySide({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <Column gap="md" style={!isStacked && styles.sideBySide}>
      {Children.map(
        children,
        child => child && <Column fill={!isStacked}>{child}</Column>,
      )}
    </Column>
  );
}

export function Panel({gap = 'sm', style, ...rest}: Props): ReactElement {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.panel, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(theme => ({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  sideBySide: {flexDirection: 'row'},
  panel: {
    backgroundColor: theme.panel,
    borderRadius: radius.card,
    padding: space.lg,
  },
  divider: {height: StyleSheet.hairlineWidth, backgroundColor: theme.hairline},
}));
