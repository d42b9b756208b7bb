import { useNavigation } from '@react-navigation/native';

import { CATEGORY_SLUGS, type Category } from '@/types/topic';

export function useOpenSheet() {
  const navigation = useNavigation();
  return (category: Category | null) =>
    navigation.navigate('Sheet', category ? { of: CATEGORY_SLUGS[category] } : undefined);
}
