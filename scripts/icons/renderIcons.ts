import { join } from 'node:path';

import { launchChromium } from '../chromium';
import { ICON_IMAGES, ICON_SIZE } from './iconArtwork';

const OUTPUT_DIRECTORY = join(__dirname, '../../src/assets');

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
    for (const { fileName, svg } of ICON_IMAGES) {
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`Rendered ${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
