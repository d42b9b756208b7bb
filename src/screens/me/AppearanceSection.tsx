import Palette from 'lucide-react-native/icons/palette';

import { Card, SectionHeading, Segmented, ThemedText } from '@/components/shared';
import { useStore } from '@/store';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;
const TEXT_SIZES = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function AppearanceSection() {
  const { theme, textScale } = useStore((state) => state.appearance);
  const change = useStore((state) => state.changeAppearance);
  return (
    <>
      <SectionHeading icon={Palette} title="Appearance" />
      <Card>
        <ThemedText variant="label" tone="secondary">
          Theme
        </ThemedText>
        <Segmented
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(value) => change({ theme: value })}
        />
        <ThemedText variant="label" tone="secondary">
          Text size
        </ThemedText>
        <Segmented
          label="Text size"
          options={TEXT_SIZES}
          value={textScale}
          onChange={(value) => change({ textScale: value })}
        />
      </Card>
    </>
  );
}
