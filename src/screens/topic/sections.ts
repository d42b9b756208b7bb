import type { ComponentType } from 'react';

import type { TopicSection } from '@/types/routes';
import type { Topic } from '@/types/topic';

import { CalculatorSection } from './CalculatorSection';
import { ExplanationSection } from './ExplanationSection';
import { ExamplesSection, QuizSection, TipsSection } from './PracticeSections';
import { SummarySection } from './SummarySection';

interface Section {
  tier: Topic['tier'];
  Body: ComponentType<{ topic: Topic }>;
}

export const SECTIONS: Record<TopicSection, Section> = {
  explanation: { tier: 'free', Body: ExplanationSection },
  summary: { tier: 'free', Body: SummarySection },
  calculator: { tier: 'free', Body: CalculatorSection },
  examples: { tier: 'pro', Body: ExamplesSection },
  tips: { tier: 'pro', Body: TipsSection },
  quiz: { tier: 'pro', Body: QuizSection },
};
