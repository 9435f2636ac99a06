import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../runtime/Services';

/** Named stores run `setMany` as one transaction. The package's default export does not. */
export function createKeyValueStores(): Pick<Services, 'recordStore' | 'cacheStore'> {
  return { recordStore: createAsyncStorage('records'), cacheStore: createAsyncStorage('cache') };
}
