import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { RuntimeContext } from './features/shell/runtime-context';
import { ServicesContext } from './services/context';
import type { Services } from './services/services';
import { Runtime } from './sync/runtime';

// Only Metro implements `require.context`, so tests do not import this file.
const routeContext = require.context('./routes', true, /\.tsx$/);

export function createApp(services: Services): ComponentType {
  const runtime = new Runtime(services);
  // The system starts a background task without mounting any component.
  services
    .registerBackgroundSync(async () => {
      await runtime.startRuntime();
      await runtime.syncAll();
    })
    .catch(services.monitoring.reportError);
  preventAutoHideAsync().catch(services.monitoring.reportError);

  return function App() {
    return (
      <ServicesContext value={services}>
        <RuntimeContext value={runtime}>
          <ExpoRoot context={routeContext} />
        </RuntimeContext>
      </ServicesContext>
    );
  };
}
