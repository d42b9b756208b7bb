import type { FigureTone } from '@/types/figure';
import type { Category } from '@/types/topic';

export interface Palette {
  page: string;
  card: string;
  tint: string;
  /** Sets a summary's formula off from its card. */
  band: string;
  /** Outlines cards. Too pale to be the only edge of a field, which uses `muted`. */
  border: string;
  text: string;
  secondary: string;
  muted: string;
  accent: string;
  fill: string;
  onFill: string;
  right: string;
  wrong: string;
  rightTint: string;
  wrongTint: string;
  star: string;
  scrim: string;
  category: Record<Category, string>;
  figure: Record<FigureTone, string>;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#F0F7FF',
    card: '#FFFFFF',
    tint: '#DBEAFE',
    band: '#F4F9FF',
    border: '#D3E3F8',
    text: '#1E293B',
    secondary: '#3F4D63',
    muted: '#56657A',
    accent: '#1D4ED8',
    fill: '#2563EB',
    onFill: '#FFFFFF',
    right: '#14733A',
    wrong: '#B91C1C',
    rightTint: '#E3EEE7',
    wrongTint: '#F7E4E4',
    star: '#B45309',
    scrim: '#0F172A99',
    category: {
      Algebra: '#2563EB',
      Geometry: '#0D9488',
      Trigonometry: '#EA580C',
      Analysis: '#7C3AED',
      'Probability & Statistics': '#DB2777',
      Other: '#4D7C0F',
    },
    figure: {
      ink: '#1E293B',
      muted: '#56657A',
      grid: '#DFE8F4',
      paper: '#FFFFFF',
      blue: '#1D4ED8',
      red: '#C2253C',
      green: '#14733A',
      amber: '#A34A06',
    },
  },
  dark: {
    page: '#1A1A2E',
    card: '#0F3460',
    tint: '#1A4A7A',
    band: '#0B294D',
    border: '#1F5184',
    text: '#FFFFFF',
    secondary: '#DDE5EF',
    muted: '#AEBCCF',
    accent: '#A5B4FC',
    fill: '#4F46E5',
    onFill: '#FFFFFF',
    right: '#84CC16',
    wrong: '#FCA5A5',
    rightTint: '#1D4657',
    wrongTint: '#2B4268',
    star: '#FCD34D',
    scrim: '#000000B3',
    category: {
      Algebra: '#60A5FA',
      Geometry: '#2DD4BF',
      Trigonometry: '#FB923C',
      Analysis: '#C4B5FD',
      'Probability & Statistics': '#F472B6',
      Other: '#A3E635',
    },
    figure: {
      ink: '#FFFFFF',
      muted: '#AEBCCF',
      grid: '#24507F',
      paper: '#0F3460',
      blue: '#93C5FD',
      red: '#FCA5A5',
      green: '#86EFAC',
      amber: '#FCD34D',
    },
  },
};
