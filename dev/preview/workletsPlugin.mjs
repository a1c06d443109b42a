import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';

const require = createRequire(import.meta.url);
const workletsPackage = require('react-native-worklets/package.json');

const WORKLET_CODE =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  retainLines: true,
  parserOpts: { plugins: ['jsx'] },
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

/**
 * Runs the Babel plugin with which Reanimated finds each worklet's dependencies.
 * Babel would take most of a build's time, so its output is cached on disk.
 */
export function createWorkletsPlugin(cacheDirectory) {
  async function transformWithCache(code, filename) {
    const inputs = [
      workletsPackage.version,
      BABEL_OPTIONS,
      process.env.NODE_ENV,
      filename,
      code,
    ];
    const key = createHash('sha256')
      .update(JSON.stringify(inputs))
      .digest('hex');
    const cachePath = join(cacheDirectory, key);
    if (!fs.existsSync(cachePath)) {
      const result = await transformAsync(code, { ...BABEL_OPTIONS, filename });
      // The rename keeps a concurrent build from reading a partial file.
      const temporaryPath = `${cachePath}.${process.pid}`;
      fs.mkdirSync(cacheDirectory, { recursive: true });
      fs.writeFileSync(temporaryPath, result.code);
      fs.renameSync(temporaryPath, cachePath);
    }
    return { code: fs.readFileSync(cachePath, 'utf8'), map: null };
  }

  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.jsx?$/, code: WORKLET_CODE },
      handler: transformWithCache,
    },
  };
}
