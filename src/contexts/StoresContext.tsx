import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { getDeviceDefaults } from '../services/deviceDefaults';
import { loadAppStores, type AppStores } from '../services/storage';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [StoresContext, useStores] = createRequiredContext<AppStores>('StoresContext');
export { useStores };

/**
 * Renders nothing until the first read settles. The context value never changes afterwards:
 * components subscribe to the state that they display, so an edit re-renders only those.
 */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, createId } = useServices();
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    void loadAppStores({ storage, createId, deviceDefaults: getDeviceDefaults() }).then(setStores);
  }, [storage, createId]);

  useEffect(() => {
    if (stores === null) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void stores.flush();
    });
    return () => {
      subscription.remove();
      void stores.flush();
    };
  }, [stores]);

  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
