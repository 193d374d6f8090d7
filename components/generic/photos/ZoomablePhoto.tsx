import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useRecord} from '../hooks/use-live-query';
import {PhotoImage} from './PhotoImage';
import {heldInFrame, scaledAbout, type Size, WHOLE, type Zoom} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** A finger that travels further is dragging. */
const TAP_SLACK = 24;
const GLIDE_MS = 180;
const PARTS = ['scale', 'x', 'y'] as const;

interface Props {
  photoId: string;
  /** While it is true, a drag moves the photo, and must not turn the page. */
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

/** Fills its parent, and zooms on a pinch or a double tap. */
export function ZoomablePhoto({
  photoId,
  isZoomed,
  onZoomedChange,
}: Props): ReactElement {
  // A photo in an unsaved form has no record yet.
  const picture = useRecord('photo', photoId);
  const [frame, setFrame] = useState<Size>({width: 0, height: 0});
  const zoom = useRef(WHOLE);
  const [drawn] = useState(() => ({
    scale: new Animated.Value(WHOLE.scale),
    x: new Animated.Value(WHOLE.x),
    y: new Animated.Value(WHOLE.y),
  }));

  function show(wanted: Zoom, glides = false): void {
    zoom.current = heldInFrame(wanted, picture ?? frame, frame);
    for (const part of PARTS) {
      const toValue = zoom.current[part];
      if (glides) {
        Animated.timing(drawn[part], {
          toValue,
          duration: GLIDE_MS,
          useNativeDriver: true,
        }).start();
      } else {
        drawn[part].setValue(toValue);
      }
    }
  }

  const showWhole = useEffectEvent(() => show(WHOLE, true));
  useEffect(() => {
    if (!isZoomed && zoom.current.scale > 1) {
      showWhole();
    }
  }, [isZoomed]);

  const pinch = usePinchGesture({
    onActivate: () => onZoomedChange(true),
    onUpdate: ({scaleChange, focalX: x, focalY: y}) =>
      show(scaledAbout(zoom.current, scaleChange, {x, y}, frame)),
    onDeactivate: () => onZoomedChange(zoom.current.scale > 1),
  });
  const drag = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate({changeX, changeY}) {
      const {scale, x, y} = zoom.current;
      show({scale, x: x + changeX, y: y + changeY});
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLACK,
    onActivate(tap) {
      onZoomedChange(!isZoomed);
      if (!isZoomed) {
        show(scaledAbout(WHOLE, DOUBLE_TAP_SCALE, tap, frame), true);
      }
    },
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const transform = [
    {translateX: drawn.x},
    {translateY: drawn.y},
    {scale: drawn.scale},
  ];
  return (
    <GestureDetector
      gesture={gestures}
      touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View
        style={styles.frame}
        onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
        <Animated.View style={[styles.photo, {transform}]}>
          <PhotoImage photoId={photoId} isWhole />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  photo: {flex: 1},
});
