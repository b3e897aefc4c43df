import type {ComponentType, JSX} from 'react';
import {App} from '../App';
import type {AppDependencies} from '../src/types/dependencies';
import {createFaultyNetwork} from './faultyNetwork';
import {DevPanel} from './panel/DevPanel';
import {LoginSection} from './panel/LoginSection';
import {NetworkSection} from './panel/NetworkSection';
import {PrinterSection} from './panel/PrinterSection';
import {createDevPrinter, preselectDevPrinter} from './printer/devPrinter';

/** The preview has no real printer. */
type BaseDependencies = Omit<AppDependencies, 'printer'> &
  Partial<Pick<AppDependencies, 'printer'>>;

/** Adds the stand-ins and the dev panel that both dev entries share. */
export function createDevApp(
  baseDependencies: BaseDependencies,
): ComponentType {
  const network = createFaultyNetwork(baseDependencies.network);
  const printer = createDevPrinter(baseDependencies.printer);
  const dependencies: AppDependencies = {...baseDependencies, network, printer};
  if (!baseDependencies.printer) {
    preselectDevPrinter(dependencies.storage);
  }
  return function DevApp(): JSX.Element {
    return (
      <App dependencies={dependencies}>
        <DevPanel>
          <LoginSection apiBaseUrl={dependencies.apiBaseUrl} />
          <NetworkSection network={network} />
          <PrinterSection printer={printer} />
        </DevPanel>
      </App>
    );
  };
}
