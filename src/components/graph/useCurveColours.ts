import { useCurrentTheme } from '@/theme';

/** One colour for each of the three functions. */
export function useCurveColours(): string[] {
  const { blue, red, green } = useCurrentTheme().colors.figure;
  return [blue, red, green];
}
