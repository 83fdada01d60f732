import { launchChromium } from '../scripts/chromium';
import { DEVICES, Preview } from '../scripts/preview/Preview';

/** Longer than the storage layer's write delay. */
const WRITE_DELAY_MS = 1500;

let browser;
let preview;
let page;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

beforeEach(async () => {
  preview = await Preview.open(browser, DEVICES.phone);
  page = preview.page;
});
afterEach(() => page.context().close());

async function tapButtons(...names) {
  for (const name of names) await preview.tapButton(name);
}

/** Waits until `locator` is visible, and returns its text. */
function readText(locator) {
  return locator.innerText();
}

async function saveDialogText(text) {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await preview.tapButton('Save');
}

test('typed keys give a live result', async () => {
  await tapButtons('7', '4', 'Decimal separator', '5', 'Multiply', '4', 'Plus', '3', '7');
  expect(await readText(preview.getButton(/^Result/))).toContain('335');
});

test('two overlapping taps type both keys', async () => {
  const first = await preview.getCenter(preview.getButton('8'));
  await preview.tapOverlapping(first, await preview.getCenter(preview.getButton('3')));
  await preview.tapButton('Plus');
  expect(await preview.getField().inputValue()).toBe('83+');
});

test('a double tap on the microphone keeps listening', async () => {
  await preview.setSpeechScript({ type: 'transcript', alternatives: ['2 plus 3'] });
  const { x, y } = await preview.getCenter(preview.getButton('Speak a calculation'));
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  expect(await readText(preview.getButton(/^Result/))).toContain('5');
});

test('a hardware keyboard types into the field', async () => {
  await page.keyboard.type('12*(3+4)');
  expect(await preview.getField().inputValue()).toBe('12×(3+4)');
});

test('the scripted transcript gives its expression', async () => {
  await preview.tapButton('Speak a calculation');
  await preview.getButton('Result: 335').waitFor();
  expect(await preview.getField().inputValue()).toBe('74.5×4+37');
});

test('a swipe on the tab strip switches to the next screen', async () => {
  await preview.loadScenario('everyday');
  await preview.swipeFrom(await preview.getCenter(page.getByRole('tab').last()), -100);
  await preview.getButton('Result: 335').waitFor();
  expect(await readText(page.getByRole('tab', { selected: true }))).toBe('Budget');
});

test('a swipe from the left edge opens the settings', async () => {
  await preview.swipeFrom({ x: 30, y: 600 }, 220);
  expect(await readText(page.getByRole('heading').first())).toBe('Settings');
});

test('a tap that slides a little on a key at the edge types it', async () => {
  await preview.swipeFrom({ x: 30, y: (await preview.getCenter(preview.getButton('4'))).y }, 6);
  expect(await readText(preview.getButton(/^Result/))).toContain('4');
});

test.each([
  ['left', -160],
  ['right', 160],
])('a swipe to the %s deletes a history record', async (_direction, distanceX) => {
  await preview.loadScenario('everyday');
  await preview.tapButton('History');
  const record = preview.getButton('74.5×4+37 equals 335');
  await preview.swipeFrom(await preview.getCenter(record), distanceX);
  await page.getByText('Calculation deleted').waitFor();
  expect(await record.count()).toBe(0);
});

test('a record that is dragged and released does not open its actions', async () => {
  await preview.loadScenario('everyday');
  await preview.tapButton('History');
  const { x, y } = await preview.getCenter(preview.getButton('74.5×4+37 equals 335'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 160, y, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Calculation deleted').waitFor();
  expect(await page.getByText('Insert result').count()).toBe(0);
});

test('Undo brings a swiped record back on screen', async () => {
  await preview.loadScenario('everyday');
  await preview.tapButton('History');
  const record = preview.getButton('74.5×4+37 equals 335');
  const center = await preview.getCenter(record);
  await preview.swipeFrom(center, -160);
  await preview.tapButton('Undo');
  expect(await preview.getCenter(record)).toEqual(center);
});

test('screens, history, memory and settings survive a reload', async () => {
  await tapButtons('6', 'Multiply', '7', 'Equals', 'Memory add', 'Add screen', '8', 'Plus');
  await page.getByRole('tab', { selected: true }).tap();
  await saveDialogText('Budget');
  await preview.tapButton('Settings');
  await page.getByRole('radio', { name: 'Sepia' }).tap();
  await page.waitForTimeout(WRITE_DELAY_MS);
  await page.reload();

  expect(await preview.getField().inputValue()).toBe('8+');
  expect(await page.getByRole('tab').allInnerTexts()).toEqual(['1', 'Budget']);
  expect(await readText(preview.getButton(/^Memory cell/))).toContain('42');
  await preview.tapButton('Settings');
  expect(await page.getByRole('radio', { name: 'Sepia' }).isChecked()).toBe(true);
  await preview.tapButton('History');
  expect(await readText(preview.getButton(/equals/))).toMatch(/6×7\s+42/);
});
