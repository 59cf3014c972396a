import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export const deviceStorage: KeyValueStorage = AsyncStorage;
