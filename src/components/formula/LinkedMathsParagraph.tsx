import type { ComponentProps } from 'react';

import { useOpenTopic } from '@/hooks/useOpenTopic';

import { MathsParagraph } from './MathsParagraph';

/** A phone's screen reader meets the paragraph as one element, so its links become its actions. */
export function LinkedMathsParagraph(props: ComponentProps<typeof MathsParagraph>) {
  const openTopic = useOpenTopic();
  return (
    <MathsParagraph
      {...props}
      accessibilityActions={props.runs.flatMap((run) =>
        run.type === 'link' ? { name: run.topicId, label: `Open ${run.text}` } : []
      )}
      onAccessibilityAction={({ nativeEvent }) => openTopic(nativeEvent.actionName)}
    />
  );
}
