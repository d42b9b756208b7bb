import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Notice, ThemedText, useAnnouncement } from '@/components/shared';
import { SPACE } from '@/theme';

import { AnswerText } from './AnswerText';

/** For a form whose errors are given under its fields. */
export const CHECK_FIELDS = 'Check the fields marked above';

interface AnswerProps {
  title: string;
  /** What a screen reader says when the answer appears. */
  spoken: string;
  children: ReactNode;
}

export function AnswerCard({ title, spoken, children }: AnswerProps) {
  useAnnouncement(`${title}: ${spoken}`);
  return (
    <Card role="status" aria-live="polite">
      <ThemedText variant="label" tone="muted">
        {title}
      </ThemedText>
      <View testID="result" style={styles.lines}>
        {children}
      </View>
    </Card>
  );
}

export const fitsLarge = (text: string) => text.length <= 16;

interface LineProps {
  text: string;
  note?: string | null;
  small?: boolean;
}

/** One line of an answer, with an optional smaller line that explains it. */
export function AnswerLine({ text, note, small = !fitsLarge(text) }: LineProps) {
  return (
    <View>
      <AnswerText variant={small ? 'heading' : 'title'} tone="accent">
        {text}
      </AnswerText>
      {!!note && (
        <AnswerText variant="small" tone="secondary">
          {note}
        </AnswerText>
      )}
    </View>
  );
}

/** Stands in the answer's place, and says why there is none. */
export function NoAnswer({ message }: { message: string }) {
  return (
    <View testID="result">
      <Notice kind="error" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.sm } });
