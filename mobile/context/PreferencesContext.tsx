import type { MileageUnit } from '@lotlap/domain';
import { createContext, type ReactNode, useEffect, useMemo, useReducer } from 'react';
import { toast } from '@/components/Toaster';
import { Records } from '@/sync/records';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

/** Choices that this device remembers from one car to the next. */
type Preferences = { mileageUnit: MileageUnit; automaticShutter: boolean };

const DEFAULTS: Preferences = { mileageUnit: 'mi', automaticShutter: true };

const reduce = (state: Preferences | null, changes: Partial<Preferences> | null) => ({
  ...DEFAULTS,
  ...state,
  ...changes,
});

const PreferencesContext = createContext<
  (Preferences & { remember(changes: Partial<Preferences>): void }) | null
>(null);

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices().device;
  const records = useMemo(() => new Records<Partial<Preferences>>(storage, 'device'), [storage]);
  const [state, dispatch] = useReducer(reduce, null);
  useEffect(() => void records.get('preferences').then(dispatch, () => dispatch(null)), [records]);
  const value = useMemo(
    () =>
      state && {
        ...state,
        remember(changes: Partial<Preferences>) {
          dispatch(changes);
          records.set('preferences', reduce(state, changes)).catch(toast.failure);
        },
      },
    [state, records],
  );
  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export const usePreferences = () => useRequired(PreferencesContext, 'PreferencesProvider');
