import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { EmptyState, useAnnouncement } from '@/components/shared';

/** Replaces the form, so it is announced: the Send button that had the focus is gone. */
export function StatusHeading(props: ComponentProps<typeof EmptyState>) {
  useAnnouncement(`${props.title}. ${props.message}`);
  return (
    <View role="alert" aria-live="polite">
      <EmptyState {...props} />
    </View>
  );
}
