import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Point } from '@/services/maths/graph/viewport';

/** Phones have no wheel; see the web twin. */
export function useWheelZoom(
  _target: RefObject<View | null>,
  _zoom: (factor: number, focus: Point) => void
): void {}
