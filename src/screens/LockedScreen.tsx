import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { LockedTeaser, Screen } from '@/components/shared';

/** Stands in for a Pro screen reached by a link, which leads to the Paywall just as a tap does. */
export function LockedScreen({ title }: { title: string }) {
  const navigation = useNavigation();
  useEffect(() => {
    // On a first launch the navigator takes no action until it has finished mounting.
    const timer = setTimeout(() => navigation.isFocused() && navigation.navigate('Paywall'));
    return () => clearTimeout(timer);
  }, [navigation]);
  return (
    <Screen title={title}>
      <LockedTeaser
        title="This is part of Pro"
        message="Pro opens every topic, solved example, quiz and tool."
      />
    </Screen>
  );
}
