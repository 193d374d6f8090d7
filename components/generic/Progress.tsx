import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {ThemeColor} from '../../stylesheets/themes';
import {radius, space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ThemeColor;
  trackColor?: ThemeColor;
}

export function ProgressBar({
  label,
  fraction,
  color = 'action',
  trackColor = 'hairline',
}: Props): ReactElement {
  const theme = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: theme[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: theme[color]},
        ]}
      />
    </View>
  );
}

/** For a wait of unknown length. */
export function Spinner(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={useTheme().action}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.pill,
  },
  bar: {height: space.sm, borderRadius: radius.pill},
  spinner: {flexGrow: 1, padding: space.lg},
});
