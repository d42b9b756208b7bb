import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ThemedText, type TextTone } from '@/components/shared';
import { parsePassage, type Run } from '@/services/text/runs';
import { FONT, SPACE, useCurrentTheme, type TextVariant } from '@/theme';

import { DisplayFormula } from './DisplayFormula';
import { LinkedMathsParagraph } from './LinkedMathsParagraph';
import { MathsParagraph } from './MathsParagraph';
import { TopicLink } from './TopicLink';

interface Look {
  variant?: TextVariant;
  tone?: TextTone;
  centred?: boolean;
}

function Paragraph({ runs, variant = 'body', tone = 'text', centred }: Look & { runs: Run[] }) {
  const { text, colors } = useCurrentTheme();
  if (runs.some((run) => run.type === 'maths')) {
    const textStyle = { ...text[variant], color: colors[tone] };
    const Layout = runs.some((run) => run.type === 'link') ? LinkedMathsParagraph : MathsParagraph;
    return <Layout runs={runs} textStyle={textStyle} centred={centred} />;
  }
  return (
    <ThemedText variant={variant} tone={tone} centred={centred}>
      {runs.map((run, index) => {
        if (run.type === 'maths') return null;
        if (run.type === 'link') return <TopicLink key={index} {...run} />;
        if (!run.bold) return run.text;
        return (
          <Text key={index} style={styles.bold}>
            {run.text}
          </Text>
        );
      })}
    </ThemedText>
  );
}

/** Authored text: paragraphs with bold, links and maths, and displayed formulas between them. */
export const RichText = memo(function RichText({ text, ...look }: Look & { text: string }) {
  const parts = parsePassage(text).map((part, index) =>
    part.type === 'formula' ? (
      <DisplayFormula key={index} latex={part.latex} />
    ) : (
      <Paragraph key={index} runs={part.runs} {...look} />
    )
  );
  return parts.length > 1 ? <View style={styles.passage}>{parts}</View> : parts;
});

const styles = StyleSheet.create({
  passage: { gap: SPACE.sm },
  bold: { fontFamily: FONT.semibold },
});
