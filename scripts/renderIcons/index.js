// Renders the PNG icons in assets/ from assets/mark.svg.
import fs from 'node:fs';
import path from 'node:path';
import { colors } from '@/shared/theme/tokens';
import { launchChromium } from '@test/browser/support/preview';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');

// Android masks an adaptive icon and a splash icon to a circle, so their marks are smaller.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markFraction: 0.6, background: colors.page },
  { fileName: 'adaptive-icon.png', size: 1024, markFraction: 0.42 },
  { fileName: 'splash-icon.png', size: 1024, markFraction: 0.62 },
  { fileName: 'logo.png', size: 192, markFraction: 1 },
];

export async function runScript() {
  const markSvg = fs.readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  for (const { fileName, size, markFraction, background = 'transparent' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: flex; width: ${markFraction * 100}vw">${markSvg}</div>
      </body>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}
