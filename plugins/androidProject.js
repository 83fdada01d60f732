const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod, withGradleProperties } = require('expo/config-plugins');

/** Writes `contents` to `relativePath` inside the generated android/ directory. */
function withAndroidFile(config, relativePath, contents) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
      await fs.mkdir(path.dirname(outputPath), { recursive: true });
      await fs.writeFile(outputPath, contents);
      return modConfig;
    },
  ]);
}

function withGradleProperty(config, key, value) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = modConfig.modResults.filter((item) => item.key !== key);
    modConfig.modResults.push({ type: 'property', key, value: String(value) });
    return modConfig;
  });
}

module.exports = { withAndroidFile, withGradleProperty };
