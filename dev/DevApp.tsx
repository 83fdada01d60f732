import { useEffect, useState, type ReactNode } from 'react';

import { App } from '../src/App';
import type { Settings } from '../src/domain/settings';
import type { Services } from '../src/services';
import { DevControl } from './DevControl';
import { devServices, scriptedSpeech } from './devServices';
import { createScenarioServices, type Scenario } from './scenarios';
import type { SpeechScript } from './scriptedSpeechService';

/** The control's commands, for the browser tests, screenshots and benchmark. */
export interface DevCommands {
  readonly setNextScript: (script: SpeechScript) => void;
  readonly loadScenario: (scenario: Scenario, settings?: Partial<Settings>) => Promise<void>;
  readonly relaunchApp: () => void;
}

declare global {
  var devCommands: DevCommands;
}

export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<{ key: number; services: Services }>({
    key: 0,
    services: devServices,
  });
  const [commands] = useState<DevCommands>({
    setNextScript: scriptedSpeech.setNextScript,
    relaunchApp: () => setLaunch(({ key, services }) => ({ key: key + 1, services })),
    async loadScenario(scenario, settings) {
      const services = await createScenarioServices(scenario, settings);
      setLaunch(({ key }) => ({ key: key + 1, services }));
    },
  });

  useEffect(() => {
    globalThis.devCommands = commands;
  }, [commands]);

  return (
    <>
      <App key={launch.key} services={launch.services} />
      <DevControl commands={commands} />
    </>
  );
}
