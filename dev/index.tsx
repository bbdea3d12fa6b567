import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

import { createDevApp } from './createDevApp';

// Started at module scope, so that background tasks are registered even when no screen mounts.
const devAppPromise = createDevApp();
const DevApp = lazy(async () => ({ default: await devAppPromise }));

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
