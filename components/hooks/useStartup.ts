import {noop} from 'es-toolkit/function/noop';
import {useEffect, useState} from 'react';
import type {AppRuntime} from '../../runtime';

type Startup =
  | {status: 'pending' | 'ready'}
  | {status: 'failed'; error: unknown; retry: () => void};

export function useStartup({services, initializeApp}: AppRuntime): Startup {
  const [startup, setStartup] = useState<Startup>({status: 'pending'});

  useEffect(() => {
    async function startApp() {
      setStartup({status: 'pending'});
      try {
        await initializeApp();
        setStartup({status: 'ready'});
      } catch (error) {
        setStartup({status: 'failed', error, retry: startApp});
      }
    }

    // If this fails no fix arrives, which the watchdog reports to the driver.
    services.locationSource.attachToUi().catch(noop);
    void startApp();
  }, [initializeApp, services]);

  return startup;
}
