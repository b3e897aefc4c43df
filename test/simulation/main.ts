// Runs the app's sync services as three devices against the real server. See docs/sync.md.
import {parseArgs} from 'node:util';
import {exitUnlessServerIsInstalled} from '../../scripts/serverEnvironment';
import {startDevServer} from './devServer';
import {runSimulation} from './runSimulation';

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      seeds: {type: 'string', default: '1,2,3'},
      operations: {type: 'string', default: '300'},
      'disable-idempotency': {type: 'boolean', default: false},
      verbose: {type: 'boolean', default: false},
    },
  });
  const operationCount = Number(values.operations);
  if (!Number.isInteger(operationCount) || operationCount < 1) {
    throw new Error(
      `--operations=${values.operations} must be a positive integer`,
    );
  }

  exitUnlessServerIsInstalled();
  await startDevServer();
  for (const seed of values.seeds.split(',')) {
    console.log(`seed=${seed}`);
    const startTime = Date.now();
    const eventCounts = await runSimulation({
      seed,
      operationCount,
      isIdempotencyDisabled: values['disable-idempotency'],
      onFullCheck(completedCount) {
        const seconds = ((Date.now() - startTime) / 1000).toFixed(1);
        console.log(
          `  All invariants hold after ${completedCount} operations (${seconds} s)`,
        );
      },
    });
    if (values.verbose) {
      console.table(Object.fromEntries([...eventCounts].sort()));
    }
  }
}

main().then(
  () => process.exit(0),
  error => {
    console.error(error);
    process.exit(1);
  },
);
