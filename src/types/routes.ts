import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TOPIC_SECTIONS = [
  'explanation',
  'summary',
  'calculator',
  'examples',
  'tips',
  'quiz',
] as const;
export type TopicSection = (typeof TOPIC_SECTIONS)[number];

export type TabRoutes = {
  Topics: undefined;
  Search: undefined;
  Tools: undefined;
  Me: undefined;
};

/** Parameters can come from a link, so they are plain strings that each screen checks. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Topic: { id: string; section?: string };
  Notes: { id: string };
  Example: { id: string; number: string };
  Quiz: { id: string };
  QuizResult: { id: string };
  Sheet: { of?: string } | undefined;
  Calculator: undefined;
  Fraction: undefined;
  Equation: undefined;
  Graph: undefined;
  Systems: undefined;
  Matrix: undefined;
  Glossary: undefined;
  Feedback: undefined;
  Paywall: undefined;
  NotFound: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
