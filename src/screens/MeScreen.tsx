import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import { ListCard, Screen, SectionHeading } from '@/components/shared';
import { SPACE } from '@/theme';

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
      <SectionHeading icon={LifeBuoy} title="Pro and help" />
      <View style={{ gap: SPACE.sm }}>
        <ProSection />
        <ListCard
          icon={Mail}
          title="Contact us"
          detail="Questions, problems and feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
      </View>
      <AppearanceSection />
    </Screen>
  );
}
