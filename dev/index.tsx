import { registerRootComponent } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';

import { App } from '@/app/app';

import { createDevServices } from './create-dev-services';
import { createDevControls, type DevControls } from './dev-controls';
import { restoreFakeModes } from './fake-modes';
import { DeveloperPanel } from './panel/developer-panel';

interface Launch {
  id: string;
  controls: DevControls;
}

function DevRoot(): ReactElement | null {
  const [launch, setLaunch] = useState<Launch>();

  useEffect(() => {
    async function launchApp(): Promise<void> {
      const services = await createDevServices();
      await restoreFakeModes(services);
      globalThis.pairliftDev = createDevControls(services, launchApp);
      setLaunch({ id: services.createId(), controls: globalThis.pairliftDev });
    }
    void launchApp();
  }, []);

  if (!launch) return null;
  return (
    <>
      <App key={launch.id} services={launch.controls.services} />
      {!globalThis.isDevPanelHidden && <DeveloperPanel controls={launch.controls} />}
    </>
  );
}

registerRootComponent(DevRoot);
