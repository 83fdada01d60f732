import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../..');
export const PREVIEW_DIRECTORY = join(PROJECT_ROOT, 'dev/dist');

/** Exports the dev entry for the browser into `PREVIEW_DIRECTORY`. */
export function exportPreview(): void {
  const expoCliPath = join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--output-dir', 'dist', 'dev'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}
