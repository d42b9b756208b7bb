import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';

import { ListCard, Screen } from '@/components/shared';

import { AppearanceSection } from './me/AppearanceSection';
import { ProSection } from './me/ProSection';
import { FavouritesSection, HistorySection, NotesSection } from './me/SavedSections';

export function MeScreen() {
  const navigation = useNavigation();
  return (
    <Screen tab title="Me">
      <FavouritesSection />
      <NotesSection />
      <HistorySection />
      <ProSection />
      <ListCard
        icon={Mail}
        title="Contact us"
        detail="Ask a question, report a problem or give feedback"
        onPress={() => navigation.navigate('Feedback')}
      />
      <AppearanceSection />
    </Screen>
  );
}
