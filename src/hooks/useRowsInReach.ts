import { startTransition, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

const FIRST_ROWS = 13;
const MORE_ROWS = 18;
/** Most rows are drawn while the list is still, which leaves a scroll little to do. */
const SCREENS_AHEAD = { still: 15, moving: 2.5 };
const STILL_AFTER_MS = 400;

/**
 * How many rows of a scroll view to draw: more are added, between frames, as its end comes near.
 * For light rows this stalls far less than a virtualised list, which draws each batch in one go.
 */
export function useRowsInReach(total: number) {
  const { height } = useWindowDimensions();
  const [count, setCount] = useState(FIRST_ROWS);
  const known = useRef({ offset: 0, contentHeight: 0, asked: FIRST_ROWS, drawn: FIRST_ROWS });
  const untilStill = useRef<ReturnType<typeof setTimeout>>(undefined);

  const growIfNear = () => {
    const { offset, contentHeight, asked, drawn } = known.current;
    // A browser gives a hidden screen no height. Asking twice would restart the drawing.
    if (contentHeight === 0 || asked > drawn || drawn >= total) return;
    const reach = SCREENS_AHEAD[untilStill.current ? 'moving' : 'still'] * height;
    if (contentHeight - offset - height > reach) return;
    known.current.asked = drawn + MORE_ROWS;
    startTransition(() => setCount(drawn + MORE_ROWS));
  };
  const onContentSizeChange = (_width: number, contentHeight: number) => {
    known.current.contentHeight = contentHeight;
    // In a browser, a scroll's last event can reach an earlier render's handler.
    known.current.drawn = Math.max(known.current.drawn, count);
    growIfNear();
  };
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize } = nativeEvent;
    clearTimeout(untilStill.current);
    untilStill.current = setTimeout(() => {
      untilStill.current = undefined;
      growIfNear();
    }, STILL_AFTER_MS);
    known.current.offset = contentOffset.y;
    onContentSizeChange(contentSize.width, contentSize.height);
  };
  return { count, scrollProps: { onScroll, onContentSizeChange, scrollEventThrottle: 50 } };
}
