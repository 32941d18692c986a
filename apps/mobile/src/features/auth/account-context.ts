import type { User } from '@site-inspection/domain/api/auth';
import { createContext, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../services/context';
import type { AccountClient } from '../../sync/account-client';
import { parsePreference, type Preference } from '../../sync/preferences';

interface Account {
  account: AccountClient;
  user: User;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Like `useState`, but remembered for this account on this phone. `scopeId` keeps one value per project. */
export function usePreference<Value>(preference: Preference<Value>, scopeId?: string): [Value, (value: Value) => void] {
  const { preferences } = useAccount().account;
  const key = scopeId ? `${preference.key}.${scopeId}` : preference.key;
  const storedValue = useStore(preferences.store, (values) => values[key]);
  const value = useMemo(() => parsePreference(preference, storedValue), [preference, storedValue]);
  const setValue = useCallback(
    (nextValue: Value) => preferences.setValue({ ...preference, key }, nextValue),
    [preferences, preference, key],
  );
  return [value, setValue];
}
