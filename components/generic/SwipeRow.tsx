import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {themedStyles, useTheme} from '../../stylesheets/use-theme';
import {Icon} from './Icon';
import type {IconAction} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ACTION_WIDTH = 88;
/** A drag further sideways than this is a swipe; further down, a scroll. */
const SLACK = 14;
/** How far a flick carries the row after the finger lifts. */
const GLIDE_SECONDS = 0.1;

interface Props {
  actions: ReadonlyArray<IconAction & {ground: 'action' | 'red'}>;
  enabled: boolean;
  /** Told when the row is out of place, so that the end of a swipe is not taken for a press. */
  children: (isMoved: boolean) => ReactNode;
}

/** Slides left to uncover shortcuts to actions that also have a button elsewhere. */
export function SwipeRow({actions, enabled, children}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [shift] = useState(() => new Animated.Value(0));
  const [isMoved, setMoved] = useState(false);
  const restingShift = useRef(0);
  const openShift = -ACTION_WIDTH * actions.length;

  function settle(toValue: number): void {
    restingShift.current = toValue;
    Animated.timing(shift, {
      toValue,
      duration: 150,
      useNativeDriver: true,
    }).start(({finished}) => finished && setMoved(toValue !== 0));
  }

  const pan = usePanGesture({
    enabled,
    activeOffsetX: isMoved ? [-SLACK, SLACK] : -SLACK,
    failOffsetY: [-SLACK, SLACK],
    onActivate: () => setMoved(true),
    onUpdate: ({translationX}) =>
      shift.setValue(
        Math.min(0, Math.max(openShift, restingShift.current + translationX)),
      ),
    onDeactivate: ({translationX, velocityX}) =>
      settle(
        restingShift.current + translationX + velocityX * GLIDE_SECONDS <
          openShift / 2
          ? openShift
          : 0,
      ),
  });

  return (
    <View style={styles.frame}>
      {isMoved && (
        <View style={[StyleSheet.absoluteFill, styles.actions]}>
          {actions.map(({label, icon, ground, onPress}) => (
            <Touchable
              key={label}
              style={[styles.action, {backgroundColor: theme[ground]}]}
              onPress={() => {
                settle(0);
                onPress();
              }}>
              <Icon glyph={icon} color="onAction" />
              <Text
                variant="caption"
                color="onAction"
                maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={[styles.front, {transform: [{translateX: shift}]}]}>
          {children(isMoved)}
          {isMoved && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => settle(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  frame: {overflow: 'hidden'},
  front: {backgroundColor: theme.page},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  action: {width: ACTION_WIDTH, alignItems: 'center'},
}));
