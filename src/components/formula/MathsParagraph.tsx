import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewProps } from 'react-native';

import { useColumnWidth } from '@/components/shared';
import { widthOfText } from '@/services/text/letterWidths';
import type { Run } from '@/services/text/runs';
import { joinIntoPhrases, splitIntoWords, type Phrase } from '@/services/text/words';
import { FONT, type TextMetrics } from '@/theme';

import { FormulaBlock, scaleToFit, SNUG_FIT } from './DisplayFormula';
import { boxOf, FormulaInk } from './FormulaInk';
import { drawFormula, MATHS_SCALE, useFormulaSource } from './FormulaScope';
import { FORMULA_MARGIN, widthOfRuns } from './measure';
import { speakRuns } from './speech';
import { TopicLink } from './TopicLink';

/** The share of a line by which its predicted width can exceed the real one. */
const DOUBT = 0.05;

interface Props extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  runs: Run[];
  textStyle: TextMetrics & { color: string };
  centred?: boolean;
}

/**
 * A paragraph with maths in it, as a wrapping row of phrases on a shared baseline. A view nested in
 * `Text` sits wrongly on phones; this one layout is the same there as in a browser.
 */
export function MathsParagraph({ runs, textStyle, centred, ...actions }: Props) {
  const source = useFormulaSource();
  const room = useColumnWidth();
  const { fontFamily, fontSize, color } = textStyle;
  const space = widthOfText(' ', fontFamily, fontSize);
  const widthOf = (parts: Run[]) => widthOfRuns(parts, textStyle, source) + space;
  const boldStyle = { ...textStyle, fontFamily: FONT.semibold };

  const renderFormula = (latex: string, maxWidth: number, key: number): ReactNode[] => {
    const em = fontSize * MATHS_SCALE;
    const drawing = drawFormula(source, { latex, em, maxWidth: maxWidth / SNUG_FIT });
    const { lines, speech } = drawing;
    const scale = scaleToFit(drawing, maxWidth) ?? scaleToFit(drawing, room);
    if (!scale) return [<FormulaBlock key={key} drawing={drawing} room={room} />];
    return lines.flatMap((line, index) => {
      const { width, ascent, depth } = boxOf(line, scale);
      const name = index === 0 ? { role: 'img' as const, 'aria-label': speech } : undefined;
      // The box ends at the baseline, which is where a row aligns a view; the ink hangs below it.
      const box = {
        width,
        height: ascent,
        marginTop: 2,
        marginBottom: depth + 2,
        marginHorizontal: FORMULA_MARGIN,
      };
      return [
        // Two lines lose the space at their break, so they could share a row and run together.
        index > 0 && <View key={`${key}.${index} break`} style={{ width: room }} />,
        <View key={`${key}.${index}`} testID="formula" {...name} style={box}>
          <FormulaInk line={line} scale={scale} color={color} style={styles.hanging} />
        </View>,
      ];
    });
  };

  const renderPhrase = ({ runs: parts, spaceAfter, spare }: Phrase, key: number) => {
    // Fills the predicted line's end, or the next word could slip up and leave its own line short.
    const filler = centred ? 0 : Math.min(spare, DOUBT * room);
    const endsInText = parts.at(-1)?.type === 'text';
    const standsAlone = parts.length === 1 && endsInText;
    const children = parts.flatMap((run, index) => {
      const partKey = parts.length === 1 ? key : index;
      if (run.type === 'maths') {
        const beside = widthOf(parts.filter(({ type }) => type !== 'maths'));
        return renderFormula(run.latex, room - 2 - beside, partKey);
      }
      if (run.type === 'link') return <TopicLink key={partKey} {...run} style={textStyle} />;
      return (
        <Text
          key={partKey}
          aria-hidden
          allowFontScaling={false}
          style={[run.bold ? boldStyle : textStyle, standsAlone && { marginRight: filler }]}
        >
          {spaceAfter && index === parts.length - 1 ? `${run.text}\u00A0` : run.text}
        </Text>
      );
    });
    if (standsAlone) return children[0];
    const gap = { marginRight: filler + (spaceAfter && !endsInText ? space : 0) };
    return (
      <View key={key} style={[styles.row, styles.word, gap]}>
        {children}
      </View>
    );
  };

  const phrases = joinIntoPhrases(splitIntoWords(runs), (word) => widthOf(word.runs), room);
  return (
    <View
      role="group"
      accessible
      {...actions}
      aria-label={speakRuns(runs, source.formulas)}
      style={[styles.row, centred && styles.centred]}
    >
      {phrases.map(renderPhrase)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  word: { flexShrink: 1 },
  centred: { justifyContent: 'center' },
  hanging: { position: 'absolute', top: 0, left: 0 },
});
