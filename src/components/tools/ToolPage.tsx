import { type ReactNode, useRef } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';

import { Button, Screen, ScrollingColumn, ThemedText } from '@/components/shared';

/** Leaves the button, and a little of the form, in view above an answer. */
const ABOVE_ANSWER = 140;

interface Props {
  title: string;
  instructions: string;
  action: string;
  onSubmit: () => void;
  answer: ReactNode;
  children: ReactNode;
}

/** A tool's form, its button and, scrolled into view when it appears, its answer. */
export function ToolPage({ title, instructions, action, onSubmit, answer, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const submit = () => {
    Keyboard.dismiss();
    onSubmit();
  };
  return (
    <Screen title={title} scroll={false}>
      <ScrollingColumn ref={scroller}>
        <ThemedText variant="small" tone="secondary">
          {instructions}
        </ThemedText>
        {children}
        <Button label={action} onPress={submit} />
        {!!answer && (
          <View
            onLayout={({ nativeEvent }) =>
              scroller.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ABOVE_ANSWER) })
            }
          >
            {answer}
          </View>
        )}
      </ScrollingColumn>
    </Screen>
  );
}
