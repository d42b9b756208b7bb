import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { EquationScreen } from '@/screens/EquationScreen';
import { ExampleScreen } from '@/screens/ExampleScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { FractionScreen } from '@/screens/FractionScreen';
import { GlossaryScreen } from '@/screens/GlossaryScreen';
import { GraphScreen } from '@/screens/GraphScreen';
import { MatrixScreen } from '@/screens/MatrixScreen';
import { NotesScreen } from '@/screens/NotesScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { QuizResultScreen } from '@/screens/QuizResultScreen';
import { QuizScreen } from '@/screens/QuizScreen';
import { SheetScreen } from '@/screens/SheetScreen';
import { SystemsScreen } from '@/screens/SystemsScreen';
import { TopicScreen } from '@/screens/TopicScreen';
import type { StackRoutes } from '@/types/routes';

import { ScreenShell } from './ScreenShell';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` leaves a screen's code unread until it opens. */
export function StackNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenShell name={route.name}>{children}</ScreenShell>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Topic" getComponent={() => TopicScreen} />
      <Stack.Screen name="Notes" getComponent={() => NotesScreen} />
      <Stack.Screen name="Example" getComponent={() => ExampleScreen} />
      <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
      <Stack.Screen name="QuizResult" getComponent={() => QuizResultScreen} />
      <Stack.Screen name="Sheet" getComponent={() => SheetScreen} />
      <Stack.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Stack.Screen name="Fraction" getComponent={() => FractionScreen} />
      <Stack.Screen name="Equation" getComponent={() => EquationScreen} />
      <Stack.Screen name="Graph" getComponent={() => GraphScreen} />
      <Stack.Screen name="Systems" getComponent={() => SystemsScreen} />
      <Stack.Screen name="Matrix" getComponent={() => MatrixScreen} />
      <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
      <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
    </Stack.Navigator>
  );
}
