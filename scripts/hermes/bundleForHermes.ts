import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

/** Bundles TypeScript source with its imports into one script in syntax that Hermes accepts. */
export async function bundleForHermes(entrySource: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: entrySource, loader: 'ts', resolveDir: __dirname },
    bundle: true,
    format: 'iife',
    target: 'es2020',
    logLevel: 'silent',
    write: false,
  });
  const lowered = await transformAsync(outputFiles.map((file) => file.text).join('\n'), {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [[require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false }]],
  });
  if (!lowered?.code) throw new Error('Babel returned no code for the Hermes bundle');
  return lowered.code;
}
