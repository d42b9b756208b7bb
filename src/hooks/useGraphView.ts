import { useMemo, useState } from 'react';

import {
  type Frame,
  HOME_VIEWPORT,
  panned,
  type Point,
  zoomed,
} from '@/services/maths/graph/viewport';

/** Magnifies about `focus`, or else about the centre. */
export type Zoom = (factor: number, focus?: Point) => void;

/** The graph's frame, and moves that keep their identity so that a gesture outlives a render. */
export function useGraphView() {
  const [frame, setFrame] = useState<Frame>({ ...HOME_VIEWPORT, width: 0, height: 0 });
  const moves = useMemo(() => {
    const change = (next: (old: Frame) => Partial<Frame>) =>
      setFrame((old) => ({ ...old, ...next(old) }));
    return {
      resize: (width: number, height: number) => change(() => ({ width, height })),
      pan: (dx: number, dy: number) => change((old) => panned(old, dx, dy)),
      zoom: (factor: number, focus?: Point) =>
        change((old) => zoomed(old, factor, focus ?? { x: old.width / 2, y: old.height / 2 })),
      reset: () => change(() => HOME_VIEWPORT),
    };
  }, []);
  return { frame, moves };
}
