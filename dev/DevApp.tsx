import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

export function DevApp(): ReactElement {
  return (
    <Suspense>
      <AppWithDevServices />
    </Suspense>
  );
}

function AppWithDevServices(): ReactElement {
  return <App services={use(servicesPromise)} />;
}
