import type { Readiness } from '@/types/saved';

export const READINESS_WORDS: Record<Readiness, { name: string; advice: string }> = {
  'not ready': {
    name: 'Not ready',
    advice: 'Read the explanation again, then try a solved example.',
  },
  almost: { name: 'Almost', advice: 'Go through the questions you missed, then have another go.' },
  ready: { name: 'Ready', advice: 'You know this topic. Check what you missed before moving on.' },
  excellent: { name: 'Excellent', advice: 'Your time is better spent on another topic now.' },
};
