import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands where Pro content would be. */
export function LockedTeaser({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={Lock} title={title} message={message}>
      <Button label="Unlock" onPress={() => navigation.navigate('Paywall')} />
    </EmptyState>
  );
}
