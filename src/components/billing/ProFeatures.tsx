import BookOpen from 'lucide-react-native/icons/book-open';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';

import { Card, Icon, ThemedText } from '@/components/shared';
import { RADIUS, SPACE, themedStyles } from '@/theme';

const FEATURES = [
  {
    icon: BookOpen,
    title: 'More than 120 topics',
    detail: 'Including future additions',
  },
  { icon: Footprints, title: 'Solved examples', detail: 'Worked one step at a time' },
  { icon: ListChecks, title: 'Quizzes', detail: 'See how ready you are' },
  { icon: Lightbulb, title: 'Tips and tricks', detail: 'Shortcuts and curiosities' },
  {
    icon: ChartSpline,
    title: 'Advanced tools',
    detail: 'Graphing calculator, systems solver, 3×3 matrix solver and glossary',
  },
];

export function ProFeatures() {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.list}>
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" style={styles.row}>
          <View style={styles.badge}>
            <Icon shape={icon} />
          </View>
          <View style={styles.words}>
            <ThemedText variant="strong">{title}</ThemedText>
            <ThemedText variant="small" tone="muted">
              {detail}
            </ThemedText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { padding: SPACE.sm, borderRadius: RADIUS.md, backgroundColor: colors.tint },
  words: { flex: 1 },
}));
