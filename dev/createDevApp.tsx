import type {ComponentType, JSX} from 'react';
import {App} from '../App';
import type {AppDependencies} from '../src/types/dependencies';
import {createFaultyNetwork} from './faultyNetwork';
import {DevPanel} from './panel/DevPanel';
import {LoginSection} from './panel/LoginSection';
import {NetworkSection} from './panel/NetworkSection';

/** Adds the stand-ins and the dev panel that both dev entries share. */
export function createDevApp(baseDependencies: AppDependencies): ComponentType {
  const network = createFaultyNetwork(baseDependencies.network);
  const dependencies: AppDependencies = {...baseDependencies, network};
  return function DevApp(): JSX.Element {
    return (
      <App dependencies={dependencies}>
        <DevPanel>
          <LoginSection apiBaseUrl={dependencies.apiBaseUrl} />
          <NetworkSection network={network} />
        </DevPanel>
      </App>
    );
  };
}
