import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Billing } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/clock';
import { storeBillingModule } from '@/modules/store-billing';

import { createAppStoreBilling } from './app-store-billing';
import { createPlayBilling } from './play-billing';

export function createStoreBilling(clock: Clock): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(storeBillingModule, clock)
    : createPlayBilling(storeBillingModule, clock, Constants.expoConfig?.android?.package ?? '');
}
