import { startTransition, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

const FIRST_ROWS = 13;
const MORE_ROWS = 18;
const SCREENS_AHEAD = 2.5;

/**
 * How many rows of a scroll view to draw: more are added, between frames, as its end comes near.
 * For light rows this stalls far less than a virtualised list, which draws each batch in one go.
 */
export function useRowsInReach(total: number) {
  const { height } = useWindowDimensions();
  const [count, setCount] = useState(FIRST_ROWS);
  const known = useRef({ offset: 0, asked: FIRST_ROWS });

  const growIfNear = (contentHeight: number) => {
    const ahead = contentHeight - known.current.offset - height;
    // A browser gives a hidden screen no height. Asking twice would restart the drawing.
    if (contentHeight === 0 || known.current.asked > count) return;
    if (count >= total || ahead > SCREENS_AHEAD * height) return;
    known.current.asked = count + MORE_ROWS;
    startTransition(() => setCount(count + MORE_ROWS));
  };
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    known.current.offset = nativeEvent.contentOffset.y;
    growIfNear(nativeEvent.contentSize.height);
  };
  const onContentSizeChange = (_width: number, contentHeight: number) => growIfNear(contentHeight);
  return { count, scrollProps: { onScroll, onContentSizeChange, scrollEventThrottle: 50 } };
}
