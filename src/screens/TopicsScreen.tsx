import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';

import { Button, Screen, Segmented } from '@/components/shared';
import { CATEGORIES, type Category } from '@/types/topic';

import { CategoryList } from './topics/CategoryList';
import { useOpenSheet } from './topics/useOpenSheet';

const CHOICES = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((category) => ({ value: category, label: category })),
];

export function TopicsScreen() {
  const openSheet = useOpenSheet();
  const [chosen, setChosen] = useState<Category | null>(null);
  return (
    <Screen
      tab
      title="Topics"
      scroll={false}
      actions={
        <Button
          kind="quiet"
          icon={Sigma}
          label="Formulas"
          maxScale={1.25}
          onPress={() => openSheet(chosen)}
        />
      }
      bar={
        <Segmented scrolls label="Category" options={CHOICES} value={chosen} onChange={setChosen} />
      }
    >
      <CategoryList key={chosen} only={chosen} />
    </Screen>
  );
}
