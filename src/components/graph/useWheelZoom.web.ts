import { type RefObject, useEffect } from 'react';

import type { Point } from '@/services/maths/graph/viewport';

const PIXELS_TO_DOUBLE = 300;

/** The listener is added by hand because React's is passive, and would let the page zoom too. */
export function useWheelZoom(
  target: RefObject<HTMLElement | null>,
  zoom: (factor: number, focus: Point) => void
): void {
  useEffect(() => {
    const element = target.current;
    if (!element) return;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoom(2 ** (-event.deltaY / PIXELS_TO_DOUBLE), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [target, zoom]);
}
