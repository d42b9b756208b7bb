import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackRoutes } from '@/types/routes';

const tidy = (part: string) => part.trim().toLowerCase();
const parse = { id: tidy, section: tidy, of: tidy };

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  config: {
    // Every link has the tabs behind it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Topics: { path: 'topics', alias: [''] },
          Search: 'search',
          Tools: 'tools',
          Me: 'me',
        },
      },
      Topic: { path: 'topic/:id/:section?', parse },
      Notes: { path: 'topic/:id/notes', parse },
      Example: { path: 'topic/:id/examples/:number', parse },
      Quiz: { path: 'topic/:id/quiz/questions', parse },
      QuizResult: { path: 'topic/:id/quiz/result', parse },
      Sheet: { path: 'sheet/:of?', parse },
      Calculator: 'tools/calculator',
      Fraction: 'tools/fraction',
      Equation: 'tools/equation',
      Graph: 'tools/graph',
      Systems: 'tools/systems',
      Matrix: 'tools/matrix',
      Glossary: 'tools/glossary',
      Feedback: 'feedback',
      Paywall: 'paywall',
      NotFound: '*',
    },
  },
};
