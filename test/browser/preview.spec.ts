import {expect, test, type Page} from '@playwright/test';
import {collectConsoleProblems} from '../../dev/browser/collectConsoleProblems';
import {startPreviewServer} from '../../dev/browser/previewServer';

let server: Awaited<ReturnType<typeof startPreviewServer>>;

test.use({viewport: {width: 1000, height: 900}});
test.beforeAll(async () => {
  server = await startPreviewServer();
});
test.afterAll(() => server.close());

async function openPreview(page: Page) {
  await page.goto(server.url);
  const phone = page.frameLocator('iframe');
  return {
    phone,
    tapInApp: (name: string | RegExp) =>
      phone.getByRole('button', {name, exact: true}).click(),
    tapInPanel: (name: string) => page.getByRole('button', {name}).click(),
  };
}

function countScrollableElements(elements: Element[]): number {
  return elements.filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight,
  ).length;
}

async function startSampleJob(page: Page) {
  const preview = await openPreview(page);
  await preview.tapInPanel('Load sample data');
  await preview.tapInApp(/Long Acre/);
  await preview.tapInApp('Start counting');
  return preview;
}

test('a first launch counts a load and finds it under Days, without console output', async ({
  page,
}) => {
  const consoleProblems = collectConsoleProblems(page);
  const {phone, tapInApp, tapInPanel} = await openPreview(page);

  await tapInApp('Allow: Location');
  await tapInApp('Allow: Location “Always”');
  await tapInApp('Continue');
  await tapInApp('Add vehicle');
  await phone.getByLabel('Licence plate').fill('AB-123');
  await tapInApp('Save');
  await tapInApp('Start Operation');
  await tapInApp('Confirm zone');
  await tapInPanel('Drive one load');
  await expect(page.getByRole('list')).toContainText('Load #1');
  await tapInApp('End Operation');
  await tapInApp('Save');
  await expect(
    phone.getByRole('button', {name: /Left the zone/}),
  ).toBeVisible();
  await tapInApp('Back');
  await phone.getByRole('tab', {name: 'Days'}).click();

  await expect(
    phone.getByRole('button', {name: '1 operation 1 load'}),
  ).toBeVisible();
  expect(consoleProblems).toEqual([]);
});

test('dragging the radius slider past its ends stops at 30 and 150 m', async ({
  page,
}) => {
  const {phone, tapInApp, tapInPanel} = await openPreview(page);
  await tapInPanel('Load sample data');
  await tapInApp('Start Operation');
  await tapInApp(/Use the last zone/);
  const slider = phone.getByRole('slider');
  await slider.hover();
  const {x, y, width} = (await slider.boundingBox())!;
  await page.mouse.down();

  await page.mouse.move(x + width + 40, y + 10, {steps: 5});
  await expect(phone.getByTestId('radius-value')).toHaveText('150 m');

  await page.mouse.move(x - 40, y + 10, {steps: 5});
  await expect(phone.getByTestId('radius-value')).toHaveText('30 m');
});

test('the active operation survives a reload', async ({page}) => {
  const {phone, tapInPanel} = await startSampleJob(page);
  await tapInPanel('Drive one load');
  await expect(phone.getByText(/Outside zone · \d{3}\sm/)).toBeVisible();

  await page.reload();

  await expect(phone.getByTestId('live-count')).toHaveText('1');
});

test('Live Operation fits 360 × 640 without scrolling', async ({page}) => {
  await page.setViewportSize({width: 360, height: 640});

  const {phone} = await startSampleJob(page);
  await page.evaluate(() => scrollTo(0, 0));

  await expect(phone.getByTestId('live-count')).toBeInViewport();
  await expect(phone.getByTestId('live-map')).toBeInViewport({ratio: 1});
  await expect(
    phone.getByRole('button', {name: 'End Operation'}),
  ).toBeInViewport({ratio: 1});
  expect(await phone.locator('div').evaluateAll(countScrollableElements)).toBe(
    0,
  );
});
