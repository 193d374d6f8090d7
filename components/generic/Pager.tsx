import {type ReactElement, useEffect, useRef, useState} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from 'react-native';
import {SwiperFlatList} from 'react-native-swiper-flatlist';
import {Column} from './Layout';

interface Props<Key> {
  keys: readonly Key[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Ignores swipes, for a page that needs them itself. */
  isLocked?: boolean;
  renderPage: (key: Key) => ReactElement;
}

/** Pages that fill the free space, turned by a swipe or by changing `index`. */
export function Pager<Key extends string>({
  keys,
  index,
  onIndexChange,
  isLocked,
  renderPage,
}: Props<Key>): ReactElement {
  const [size, setSize] = useState<{width: number; height: number}>();
  const swiper = useRef<SwiperFlatList>(null);
  const swipedIndex = useRef(index);

  useEffect(() => {
    if (index !== swipedIndex.current) {
      swiper.current?.scrollToIndex({index, animated: false});
    }
  }, [index]);

  // The swiper's own `onChangeIndex` comes 200 ms late, and never in a browser.
  function followSwipe({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!size?.width) {
      return;
    }
    swipedIndex.current = Math.max(
      0,
      Math.round(nativeEvent.contentOffset.x / size.width),
    );
    onIndexChange(swipedIndex.current);
  }

  return (
    <Column
      fill
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }>
      {size && (
        <SwiperFlatList
          // The list keeps its pixel offset on a resize, which would change the page.
          key={size.width}
          ref={swiper}
          index={index}
          data={[...keys]}
          disableGesture={isLocked}
          windowSize={3}
          tabIndex={0}
          keyExtractor={key => key}
          getItemLayout={(_, page) => ({
            index: page,
            length: size.width,
            offset: size.width * page,
          })}
          onScroll={followSwipe}
          renderItem={({item}) => (
            <View aria-hidden={item !== keys[index]} style={size}>
              {renderPage(item)}
            </View>
          )}
        />
      )}
    </Column>
  );
}
