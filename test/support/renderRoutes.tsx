import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesContext } from '../../src/hooks/useServices';
import type { Services } from '../../src/services/interfaces';

/** Mounts the routes in app/ as `RootApp` does. */
export function renderRoutes(services: Services, initialUrl: string) {
  function ServicesProvider({ children }: { children: ReactNode }) {
    // `renderRouter` turns fake timers on. Turning them off before the routes mount keeps the
    // timers that the app starts while mounting.
    jest.useRealTimers();
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  return renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
}
