import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useChosenTheme } from '@/hooks/useChosenTheme';
import { useStartUp } from '@/hooks/useStartUp';
import { Navigation } from '@/navigation/Navigation';
import { StartUpFailure } from '@/screens/StartUpFailure';
import { CurrentTheme } from '@/theme';

void preventAutoHideAsync();

export default function App() {
  const theme = useChosenTheme();
  const { value: started, reload } = useStartUp();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CurrentTheme value={theme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {started &&
          (started.failure === null ? (
            <Navigation />
          ) : (
            <StartUpFailure cause={started.failure} onRetry={reload} />
          ))}
      </CurrentTheme>
    </SafeAreaProvider>
  );
}
