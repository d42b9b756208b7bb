import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Zoom } from '@/hooks/useGraphView';

/** Returns what a pinch should call. Phones need no adjustment; see the web twin. */
export function useZoomInput(_surface: RefObject<View | null>, zoom: Zoom): Zoom {
  return zoom;
}
