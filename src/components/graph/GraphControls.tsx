import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';

import { IconButton, ThemedText, useAnnouncement } from '@/components/shared';
import type { CurvePoint } from '@/services/maths/graph/readPoint';

interface Props {
  point: CurvePoint | null;
  /** Shown until a point is read. */
  hint: string;
  onZoom: (factor: number) => void;
  onReset: () => void;
}

export function GraphControls({ point, hint, onZoom, onReset }: Props) {
  useAnnouncement(point?.text);
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.reading}>
        <ThemedText variant={point ? 'caption' : 'small'} tone="muted" maxScale={1.25}>
          {point ? `Function ${point.index + 1}` : hint}
        </ThemedText>
        {point && (
          <ThemedText testID="result" selectable variant="label" maxScale={1.25}>
            {point.text}
          </ThemedText>
        )}
      </View>
      <IconButton label="Zoom out" shape={ZoomOut} onPress={() => onZoom(1 / 2)} />
      <IconButton label="Zoom in" shape={ZoomIn} onPress={() => onZoom(2)} />
      <IconButton label="Reset view" shape={LocateFixed} onPress={onReset} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center' },
  reading: { flex: 1 },
});
