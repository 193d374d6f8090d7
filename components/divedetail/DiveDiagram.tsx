import {type ReactElement, type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {addMinutes} from '../../models/calendar';
import type {Dive} from '../../models/dives/dive';
import {space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {useFormat} from '../generic/hooks/use-format';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';

const DESCENT_AND_ASCENT = 'L82 120q2 8 10 8h142q8 0 12-7L302 3';

interface Props {
  dive: Dive;
  /** Two controls, for the free corners under the surface. */
  children: ReactNode;
}

/** The sketch from a paper logbook: down, along and up. It is not a recorded profile. */
export function DiveDiagram({dive, children}: Props): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const gradientId = useId();
  const {entryTime, bottomTimeMin} = dive;
  return (
    <Column gap="xs">
      {entryTime && (
        <Row style={styles.ends}>
          <Text variant="label">{entryTime}</Text>
          <Text variant="label">{addMinutes(entryTime, bottomTimeMin)}</Text>
        </Row>
      )}
      <View style={styles.water}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 358 131"
            preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={theme.panel} />
                <Stop offset={1} stopColor={theme.water} />
              </LinearGradient>
            </Defs>
            <Path
              d={`M56 3${DESCENT_AND_ASCENT}Z`}
              fill={`url(#${gradientId})`}
            />
            <Path
              d={`M2 3h54${DESCENT_AND_ASCENT}h54`}
              fill="none"
              stroke={theme.sky}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <View style={styles.overTheBottom}>
          <Text variant="figure" maxFontSizeMultiplier={1.2}>
            {format.quantity('depth', dive.maxDepthM)}
          </Text>
          {dive.waterTempC !== null && (
            <Text weight="semibold">
              {format.quantity('temperature', dive.waterTempC)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.overTheBottom}>
        <Text weight="semibold">
          {format.quantity('duration', bottomTimeMin)}
        </Text>
      </View>
      <Row style={styles.corners}>{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: {justifyContent: 'space-between', paddingHorizontal: space.sm},
  corners: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  water: {minHeight: 131, justifyContent: 'center'},
  overTheBottom: {alignItems: 'center', marginRight: '6%'},
});
