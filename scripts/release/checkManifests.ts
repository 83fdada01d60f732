import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { findAndroidViolations } from './androidProject';
import { findIosViolations } from './iosProject';
import { PROJECT_ROOT, runExpo, runReleaseCheck } from './releaseCheck';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'src/assets', 'src/locales/native'];

void runReleaseCheck('Manifest', async (projectDirectory) => {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(
    join(PROJECT_ROOT, 'node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
  return [
    ...(await findAndroidViolations(join(projectDirectory, 'android'))),
    ...findIosViolations(join(projectDirectory, 'ios')),
  ];
});
