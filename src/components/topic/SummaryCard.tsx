import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { DisplayFormula, RichText } from '@/components/formula';
import {
  Card,
  Icon,
  IconButton,
  scaleThatFits,
  Tappable,
  ThemedText,
  useColumnWidth,
} from '@/components/shared';
import { useCopyFormula } from '@/hooks/useCopyFormula';
import { useReportMistake } from '@/hooks/useReportMistake';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';
import type { SummaryItem, TopicListing } from '@/types/topic';

const KIND_NAMES: Record<SummaryItem['kind'], string> = {
  formula: 'Formula',
  theorem: 'Theorem',
  definition: 'Definition',
  property: 'Property',
};

/** Covered until tapped. It mounts afresh, and so covered, each time covering is turned on. */
function CoveredFormula({ title, latex }: { title: string; latex: string }) {
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  if (revealed) return <DisplayFormula latex={latex} />;
  return (
    <Tappable
      aria-label={`Tap to reveal: ${title}`}
      onPress={() => setRevealed(true)}
      style={styles.cover}
    >
      <Icon shape={Eye} />
      <ThemedText variant="label" style={styles.shrinks}>
        Tap to reveal
      </ThemedText>
    </Tappable>
  );
}

interface Props {
  topic: TopicListing;
  item: SummaryItem;
  covered: boolean;
  headingLevel: 2 | 3;
}

export const SummaryCard = memo(function SummaryCard({
  topic,
  item,
  covered,
  headingLevel,
}: Props) {
  const styles = useStyles();
  const copyFormula = useCopyFormula();
  const reportMistake = useReportMistake();
  const { kind, title, text, latex } = item;
  const titleScale = scaleThatFits(title, 'strong', useColumnWidth() - 2 * SPACE.md);
  const Formula = covered ? CoveredFormula : DisplayFormula;
  return (
    <Card>
      <View style={styles.top}>
        <ThemedText variant="caption" tone="accent" style={styles.kind}>
          {KIND_NAMES[kind]}
        </ThemedText>
        {latex && (
          <IconButton
            label={`Copy formula: ${title}`}
            shape={Copy}
            tone="muted"
            size={18}
            onPress={() => copyFormula(latex)}
          />
        )}
        <IconButton
          label={`Report a mistake: ${title}`}
          shape={Flag}
          tone="muted"
          size={18}
          onPress={() => reportMistake({ topic, item: title, formula: latex })}
        />
      </View>
      <ThemedText variant="strong" level={headingLevel} maxScale={titleScale} style={styles.title}>
        {title}
      </ThemedText>
      {latex && (
        <View style={styles.band}>
          <Formula title={title} latex={latex} />
        </View>
      )}
      <RichText
        text={text}
        variant={latex ? 'small' : 'body'}
        tone={latex ? 'secondary' : 'text'}
      />
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -12,
    marginRight: -12,
    marginBottom: -SPACE.md,
  },
  kind: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
  title: { pointerEvents: 'none' },
  // It runs from edge to edge of the card, so it takes no width from the formula.
  band: {
    marginHorizontal: SIZE.border - SPACE.md,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md - SIZE.border,
    paddingVertical: 12,
    backgroundColor: colors.band,
  },
  shrinks: { flexShrink: 1 },
  cover: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
}));
