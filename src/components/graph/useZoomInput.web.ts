import { type RefObject, useCallback, useEffect } from 'react';

import type { Zoom } from '@/hooks/useGraphView';

const PIXELS_TO_DOUBLE = 300;

/** Zooms on the wheel, and returns what a pinch should call: here both give window coordinates. */
export function useZoomInput(surfaceRef: RefObject<HTMLElement | null>, zoom: Zoom): Zoom {
  const zoomInWindow = useCallback<Zoom>(
    (factor, focus) => {
      const box = surfaceRef.current?.getBoundingClientRect();
      zoom(factor, box && focus && { x: focus.x - box.left, y: focus.y - box.top });
    },
    [surfaceRef, zoom]
  );
  useEffect(() => {
    const element = surfaceRef.current;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      zoomInWindow(2 ** (-event.deltaY / PIXELS_TO_DOUBLE), { x: event.clientX, y: event.clientY });
    };
    // React's own wheel listener is passive, and would let the page zoom too.
    element?.addEventListener('wheel', onWheel, { passive: false });
    return () => element?.removeEventListener('wheel', onWheel);
  }, [surfaceRef, zoomInWindow]);
  return zoomInWindow;
}
