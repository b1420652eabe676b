// Usage: npm run capture-screenshots -- [--only REGEXP] [--variants NAME,…] [--skip-build]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium, startPreviewServer } from '@test/browser/support/preview';
import { loadDirectory } from '../loadDirectory';
import { runNpmScript } from '../runNpmScript';
import { captureScene } from './captureScene';
import { VARIANTS } from './variants';

const CONCURRENT_SCENE_COUNT = 3;

export async function runScript(scriptArguments) {
  const { values: options } = parseArgs({
    args: scriptArguments,
    options: {
      only: { type: 'string', default: '' },
      variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
      'skip-build': { type: 'boolean', default: false },
    },
  });
  if (!options['skip-build']) {
    runNpmScript('build:preview');
  }

  const namePattern = new RegExp(options.only);
  const allScenes = loadDirectory(path.join(__dirname, 'scenes'), 'scenes');
  const pendingScenes = allScenes.filter(({ name }) => namePattern.test(name));
  const variantNames = Object.keys(VARIANTS).filter((name) =>
    options.variants.split(',').includes(name),
  );
  const server = await startPreviewServer();
  const browser = await launchChromium();

  async function capturePendingScenes() {
    while (pendingScenes.length > 0) {
      const scene = pendingScenes.shift();
      const problems = await captureScene({ browser, url: server.url, scene, variantNames });
      console.log(
        [`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scene.name}`, ...problems].join('\n     '),
      );
      if (problems.length > 0) {
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, capturePendingScenes));
  await browser.close();
  server.close();
}
