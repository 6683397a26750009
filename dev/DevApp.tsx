import { App } from '@/App';
import { useState } from 'react';
import { createDevServices } from './createDevServices';
import { DevPanel } from './DevPanel';
import { readInitialScenario, type Scenario } from './scenario';

function createSession(scenario: Scenario) {
  return { scenario, services: createDevServices(scenario) };
}

export function DevApp() {
  const [session, setSession] = useState(() => createSession(readInitialScenario()));
  const { scenario, services } = session;

  function changeScenario(changes: Partial<Scenario>) {
    const nextScenario = { ...scenario, ...changes };
    if (!changes.billing) {
      setSession(createSession(nextScenario));
      return;
    }
    // The billing switch applies without a restart, so that it can change under an open Paywall.
    services.billing.setMode(changes.billing);
    setSession({ scenario: nextScenario, services });
  }

  return (
    <>
      <App key={JSON.stringify({ ...scenario, billing: undefined })} services={services} />
      {__DEV__ && <DevPanel scenario={scenario} onChange={changeScenario} />}
    </>
  );
}
