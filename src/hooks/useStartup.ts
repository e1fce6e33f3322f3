import { useEffect, useState } from 'react';

import type { Services } from '../services/createServices';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

/** Opens the services. A history that fails to load in the background also fails the start-up. */
export function useStartup(openServices: () => Promise<Services>): {
  startup: StartupState;
  restart: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    async function startServices(): Promise<void> {
      const services = await openServices();
      setStartup({ status: 'ready', services });
      await services.store.waitForHistory();
    }
    startServices().catch((error: unknown) => setStartup({ status: 'failed', error }));
  }, [openServices, attemptCount]);

  return { startup, restart: () => setAttemptCount((count) => count + 1) };
}
