import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { DisplayFormula, FormulaScope, RichText } from '@/components/formula';
import { Awaited, Button, Card, Screen, ScrollingColumn, ThemedText } from '@/components/shared';
import { ReportButton } from '@/components/topic';
import { useLoaded } from '@/hooks/useLoaded';
import { findListing, readPractice } from '@/services/content';
import { SPACE } from '@/theme';
import type { RouteProps } from '@/types/routes';

import { NotFoundScreen } from './NotFoundScreen';

export function ExampleScreen({ route: { params } }: RouteProps<'Example'>) {
  const topic = findListing(params.id);
  const loading = useLoaded(readPractice, params.id);
  const [shown, setShown] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const followsStep = useRef(false);
  const example = loading.value?.examples[Number(params.number) - 1];
  if (!topic || (loading.value && !example)) return <NotFoundScreen />;

  const steps = example?.steps ?? [];
  const reveal = (count: number) => {
    followsStep.current = count === shown + 1;
    setShown(count);
  };
  // A new step is read from its top, even if it is taller than the screen.
  const followStep = ({ nativeEvent }: LayoutChangeEvent) => {
    if (followsStep.current) scroller.current?.scrollTo({ y: nativeEvent.layout.y - SPACE.xl });
    followsStep.current = false;
  };
  return (
    <Screen
      title="Solved example"
      scroll={false}
      footer={
        shown < steps.length && (
          <>
            <Button label="Next step" onPress={() => reveal(shown + 1)} />
            <Button kind="secondary" label="Show all" onPress={() => reveal(steps.length)} />
          </>
        )
      }
    >
      <Awaited loading={loading}>
        {(practice) => (
          <FormulaScope value={practice}>
            <ScrollingColumn ref={scroller}>
              <ThemedText variant="heading" level={2}>
                {example?.title}
              </ThemedText>
              <RichText text={example?.problem ?? ''} />
              {steps.slice(0, shown).map(({ text, latex }, index) => (
                <Card key={index} aria-live="polite" onLayout={followStep}>
                  <ThemedText variant="label" tone="accent" level={3}>
                    Step {index + 1} of {steps.length}
                  </ThemedText>
                  <RichText text={text} />
                  {latex && <DisplayFormula latex={latex} />}
                </Card>
              ))}
              <ReportButton
                topic={topic}
                item={`Solved example ${params.number}: ${example?.title}`}
                formula={steps[shown - 1]?.latex}
              />
            </ScrollingColumn>
          </FormulaScope>
        )}
      </Awaited>
    </Screen>
  );
}
