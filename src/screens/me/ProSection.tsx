import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { ListCard, Notice, SectionHeading } from '@/components/shared';
import { usePurchases } from '@/hooks/usePurchases';
import { describeEntitlement } from '@/services/billing';
import { useStore } from '@/store';
import { SPACE } from '@/theme';

export function ProSection() {
  const navigation = useNavigation();
  const entitlement = useStore((state) => state.entitlement);
  const { restore, isBusy, notice } = usePurchases();
  return (
    <>
      <SectionHeading icon={LifeBuoy} title="Pro and help" />
      <View style={styles.rows}>
        <ListCard
          icon={Crown}
          title="Pro status"
          detail={describeEntitlement(entitlement).message}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListCard
          icon={RotateCcw}
          title="Restore purchases"
          detail={isBusy ? 'Asking the store…' : undefined}
          onPress={restore}
        />
        {notice && <Notice {...notice} />}
        <ListCard
          icon={Mail}
          title="Contact us"
          detail="Questions, problems and feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.sm } });
