import AsyncStorage from '@react-native-async-storage/async-storage';

import { testBilling } from '@/services/billing/testStore';

/** Call it before `launchApp`: the app then starts as it would after a trial was bought. */
export async function startTrial() {
  await testBilling.purchase('test-monthly');
  const checked = { ...(await testBilling.getEntitlement()), checkedAt: new Date().toISOString() };
  await AsyncStorage.setItem('entitlement.v1', JSON.stringify(checked));
}
