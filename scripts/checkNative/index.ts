// Checks everything about the Android and iOS builds that needs no platform SDK.
import {mkdirSync, rmSync} from 'node:fs';
import {checkAutolinking, checkCodegen} from './autolinking';
import {checkDebugBundle, checkReleaseBundle} from './bundles';
import {OUTPUT_DIRECTORY, PLATFORMS} from './commands';

function runCheck(name: string, check: () => void): void {
  console.log(`Checking ${name}`);
  try {
    check();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

runCheck('autolinking', checkAutolinking);
runCheck('codegen', checkCodegen);
for (const platform of PLATFORMS) {
  runCheck(`the ${platform} release bundle`, () =>
    checkReleaseBundle(platform),
  );
}
// dev/ has no platform-specific files, so one platform covers it.
runCheck('the debug bundle', () => checkDebugBundle('android'));
console.log('The native checks passed.');
