import { ScrollingColumn } from '@/components/shared';
import { TopicCalculator } from '@/components/tools/TopicCalculator';
import { useRememberedPlace } from '@/hooks/useRememberedPlace';
import type { Topic } from '@/types/topic';

export function CalculatorSection({ topic }: { topic: Topic }) {
  const { scrollProps } = useRememberedPlace(topic.id, 'calculator');
  return (
    <ScrollingColumn {...scrollProps}>
      {topic.calculator && (
        <TopicCalculator
          calculator={topic.calculator}
          onAnswerShown={() => scrollProps.ref.current?.scrollToEnd()}
        />
      )}
    </ScrollingColumn>
  );
}
