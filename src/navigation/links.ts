import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackRoutes } from '@/types/routes';

const parse = { id: (id: string) => id.trim().toLowerCase() };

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
      Sheet: 'sheet/:of?',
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
