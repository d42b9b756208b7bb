import { useNavigation } from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import Braces from 'lucide-react-native/icons/braces';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Divide from 'lucide-react-native/icons/divide';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Variable from 'lucide-react-native/icons/variable';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';

import { ListCard, Screen, SectionHeading } from '@/components/shared';
import { useCanOpen } from '@/hooks/useCanOpen';
import { SPACE } from '@/theme';

const GROUPS = [
  {
    tier: 'free',
    heading: { icon: Wrench, title: 'Everyday tools' },
    tools: [
      {
        route: 'Calculator',
        icon: Calculator,
        title: 'Advanced calculator',
        detail: 'Powers, roots, trig and logs',
      },
      {
        route: 'Fraction',
        icon: Divide,
        title: 'Fraction approximator',
        detail: 'The closest fraction to a decimal',
      },
      {
        route: 'Equation',
        icon: Variable,
        title: 'Equation solver',
        detail: 'Linear, quadratic and cubic',
      },
    ],
  },
  {
    tier: 'pro',
    heading: { icon: Sparkles, title: 'Pro tools' },
    tools: [
      {
        route: 'Graph',
        icon: ChartSpline,
        title: 'Graphing calculator',
        detail: 'Plot up to three functions',
      },
      {
        route: 'Systems',
        icon: Braces,
        title: 'Systems solver',
        detail: 'Simultaneous equations',
      },
      {
        route: 'Matrix',
        icon: Grid3x3,
        title: '3×3 matrix solver',
        detail: 'Determinant, inverse and more',
      },
      { route: 'Glossary', icon: BookA, title: 'Glossary', detail: 'Maths terms from A to Z' },
    ],
  },
] as const;

export function ToolsScreen() {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  return (
    <Screen tab title="Tools">
      {GROUPS.map(({ tier, heading, tools }) => (
        <View key={tier} style={styles.group}>
          <SectionHeading {...heading} />
          {tools.map(({ route, ...tool }) => (
            <ListCard
              key={route}
              {...tool}
              locked={!canOpen(tier)}
              onPress={() => navigation.navigate(canOpen(tier) ? route : 'Paywall')}
            />
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
