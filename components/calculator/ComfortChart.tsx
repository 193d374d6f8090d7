import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Line, Rect, Text as SvgText} from 'react-native-svg';
import {
  type ComfortPoint,
  nearestWholeDegree,
} from '../../models/advice/comfort-chart';
import {SUIT_STEPS} from '../../models/advice/steps';
import {WINDOW_C} from '../../models/advice/suit';
import {COMFORTS} from '../../models/dives/dive';
import {
  fromMetric,
  type Range,
  toMetric,
  type Unit,
  unitOf,
} from '../../models/units';
import {fonts, space, typeScale} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {useFormat} from '../generic/hooks/use-format';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';
import {ComfortMarks} from './ComfortMarks';

const ROW_HEIGHT = 32;
const AXIS_HEIGHT = 22;
const INSET = 12;
const ROWS = [...SUIT_STEPS].reverse();
const PLOT_HEIGHT = ROWS.length * ROW_HEIGHT;
/** The axis always covers holiday water, so that it holds still while the window moves. */
const USUAL_WATER_C = [15, 32];
/** Lifts or lowers a mark, so that three feelings at one spot all show. */
const LIFT = {cold: -7, ok: 0, warm: 7};

function ticksOver({min, max}: Range, unit: Unit): number[] {
  const [from, to] = [fromMetric(min, unit), fromMetric(max, unit)];
  const step = to - from > 35 ? 10 : 5;
  const first = Math.ceil(from / step);
  return Array.from(
    {length: Math.floor(to / step) - first + 1},
    (_, index) => (first + index) * step,
  );
}

interface Props {
  points: readonly ComfortPoint[];
  waterTempC: number;
  onPick: (waterTempC: number) => void;
}

export function ComfortChart({
  points,
  waterTempC,
  onPick,
}: Props): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const unit = unitOf('temperature', format.units);
  const covered = [
    ...USUAL_WATER_C,
    waterTempC - WINDOW_C,
    waterTempC + WINDOW_C,
    ...points.map(point => point.celsius),
  ];
  const range = {min: Math.min(...covered), max: Math.max(...covered)};
  const degreeWidth = Math.max(1, width - 2 * INSET) / (range.max - range.min);
  const xOf = (celsius: number): number =>
    INSET + (celsius - range.min) * degreeWidth;
  const yOf = (row: number): number => (row + 0.5) * ROW_HEIGHT;
  const windowStart = xOf(waterTempC - WINDOW_C);

  function pick({nativeEvent}: GestureResponderEvent): void {
    const celsius = range.min + (nativeEvent.locationX - INSET) / degreeWidth;
    onPick(nearestWholeDegree(celsius, format.units));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('advice.chart')}
      style={styles.chart}>
      <Column>
        {ROWS.map(step => (
          <Text
            key={step}
            variant="caption"
            color="quiet"
            allowFontScaling={false}
            style={styles.rowLabel}>
            {format.suitStep(step)}
          </Text>
        ))}
      </Column>
      <Column
        fill
        style={styles.plot}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pick}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
          <Rect
            x={windowStart}
            width={xOf(waterTempC + WINDOW_C) - windowStart}
            height={PLOT_HEIGHT}
            rx={8}
            fill={theme.water}
            opacity={0.35}
          />
          {ROWS.map((step, row) => (
            <Line
              key={step}
              x2={width}
              y1={yOf(row)}
              y2={yOf(row)}
              stroke={theme.hairline}
            />
          ))}
          {ticksOver(range, unit).map(degrees => (
            <SvgText
              key={degrees}
              x={xOf(toMetric(degrees, unit))}
              y={PLOT_HEIGHT + AXIS_HEIGHT - space.xs}
              textAnchor="middle"
              fontFamily={fonts.regular}
              fontSize={typeScale.caption.fontSize}
              fill={theme.quiet}>
              {`${degrees}°`}
            </SvgText>
          ))}
          {COMFORTS.map(comfort => (
            <ComfortMarks
              key={comfort}
              comfort={comfort}
              centres={points
                .filter(point => point.comfort === comfort)
                .map(({celsius, step}) => ({
                  x: xOf(celsius),
                  y: yOf(ROWS.indexOf(step)) - LIFT[comfort],
                }))}
            />
          ))}
        </Svg>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: space.sm},
  plot: {pointerEvents: 'box-only'},
  rowLabel: {lineHeight: ROW_HEIGHT},
});
