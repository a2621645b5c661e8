import { ExpoRoot } from 'expo-router';

import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/interfaces';

const routeContext = require.context('../app');

export function RootApp({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
