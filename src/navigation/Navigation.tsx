import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { Toast } from '@/components/shared';
import { useEntitlementChecks } from '@/hooks/useEntitlementChecks';
import { findListing } from '@/services/content';
import { useStore } from '@/store';
import { useCurrentTheme } from '@/theme';

import { linking } from './links';
import { StackNavigator } from './StackNavigator';

function pageTitle(route?: { name: string; params?: { id?: string } }): string {
  const subject = findListing(route?.params?.id ?? '')?.title ?? route?.name;
  return subject ? `${subject} · Maths Tutor` : 'Maths Tutor';
}

function CurrentToast() {
  const toast = useStore((state) => state.toast);
  const hideToast = useStore((state) => state.hideToast);
  return toast && <Toast toast={toast} onDone={hideToast} />;
}

export function Navigation() {
  useEntitlementChecks();
  const { scheme, colors } = useCurrentTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent: primary, page: background, card, text, border } = colors;
  const theme = { ...base, colors: { ...base.colors, primary, background, card, text, border } };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (_options, route) => pageTitle(route) }}
    >
      <StackNavigator />
      <CurrentToast />
    </NavigationContainer>
  );
}
