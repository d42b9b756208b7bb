import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Loading } from '@/hooks/useLoaded';
import { SPACE, useCurrentTheme } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Most reads take a few milliseconds, and a spinner that flashes is worse than none. */
const SPINNER_DELAY = 250;

function Spinner() {
  const { colors } = useCurrentTheme();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPINNER_DELAY);
    return () => clearTimeout(timer);
  }, []);
  return (
    due && <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.padded} />
  );
}

interface Props<Value> {
  loading: Loading<Value>;
  children: (value: Value) => ReactNode;
}

/** Shows what was loaded, or the wait, or a way to try again. */
export function Awaited<Value>({ loading, children }: Props<Value>) {
  if (loading.value !== undefined) return children(loading.value);
  if (!loading.failed) return <Spinner />;
  return (
    <View style={styles.padded}>
      <EmptyState
        icon={CircleAlert}
        title="This did not load"
        message="Nothing you saved has been changed."
      >
        <Button label="Try again" onPress={loading.reload} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.md } });
