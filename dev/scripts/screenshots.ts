import {chromium, type Browser} from '@playwright/test';
import {createLocalization} from '../../utils/localization';
import {collectConsoleProblems} from '../browser/collectConsoleProblems';
import {startPreviewServer} from '../browser/previewServer';
import {getChromiumLaunchOptions} from '../chromium';
import {BRITISH_LOCALE} from '../fakes/createFakeServices';
import {emulateFontScale} from '../screenshots/emulateFontScale';
import {captureCounting} from '../screenshots/scenarios/counting';
import {
  captureFailures,
  INJECTED_ERROR_MESSAGE,
} from '../screenshots/scenarios/failures';
import {captureFirstLaunch} from '../screenshots/scenarios/firstLaunch';
import {captureLongContent} from '../screenshots/scenarios/longContent';
import {captureOffice} from '../screenshots/scenarios/office';
import {ScreenshotPage} from '../screenshots/ScreenshotPage';

// Usage: npm run screenshots [-- WORD...]. Each word must be part of `variant/scenario`.

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Vite bundles the dependencies on the first request. */
const FIRST_LOAD_TIMEOUT_MS = 180_000;
const START_AT = Date.parse('2027-03-17T13:05:00+01:00');

const ENGLISH = {
  language: 'en',
  locale: 'en-GB',
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
  fontScale: 1,
} as const;
const GERMAN = {
  language: 'de',
  locale: 'de-DE',
  viewport: {width: 360, height: 640},
  insets: {top: 24, bottom: 0},
  fontScale: 1,
} as const;

const VARIANTS = [
  {name: 'en-light', ...ENGLISH, colorScheme: 'light'},
  {name: 'en-dark', ...ENGLISH, colorScheme: 'dark'},
  {name: 'de-light', ...GERMAN, colorScheme: 'light'},
  {name: 'de-dark', ...GERMAN, colorScheme: 'dark'},
  {name: 'de-large-text', ...GERMAN, colorScheme: 'light', fontScale: 1.5},
] as const;

const SCENARIOS = [
  {name: 'first-launch', run: captureFirstLaunch},
  {name: 'counting', run: captureCounting},
  {name: 'office', run: captureOffice},
  {name: 'long-content', run: captureLongContent},
  {name: 'failures', run: captureFailures},
];

async function runScenario(
  browser: Browser,
  url: string,
  variant: (typeof VARIANTS)[number],
  scenario: (typeof SCENARIOS)[number],
) {
  const {name, language, fontScale, insets, ...pageOptions} = variant;
  const page = await browser.newPage({
    ...pageOptions,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Berlin',
  });
  const problems = collectConsoleProblems(page);
  const {t} = createLocalization(BRITISH_LOCALE, {
    language,
    areaUnit: 'hectare',
  });
  const app = new ScreenshotPage(
    page,
    t,
    `${OUTPUT_DIRECTORY}/${name}/${scenario.name}/`,
  );

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
  if (fontScale > 1) {
    await emulateFontScale(page, fontScale);
  }
  await page.goto(`${url}phone.html`, {timeout: FIRST_LOAD_TIMEOUT_MS});
  await app.runControl(
    ({services}, timestampMs) => services.clock.setTime(timestampMs),
    START_AT,
  );
  try {
    await scenario.run(app);
  } catch (error) {
    problems.push(String(error));
    await app.capture('aborted');
  }
  await page.close();
  return problems.filter(problem => !problem.includes(INJECTED_ERROR_MESSAGE));
}

async function captureScreenshots(filters: string[]) {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const variant of VARIANTS) {
    const scenarios = SCENARIOS.filter(({name}) =>
      filters.every(word => `${variant.name}/${name}`.includes(word)),
    );
    await Promise.all(
      scenarios.map(async scenario => {
        const problems = await runScenario(
          browser,
          server.url,
          variant,
          scenario,
        );
        console.log(
          [
            `${OUTPUT_DIRECTORY}/${variant.name}/${scenario.name}`,
            ...problems,
          ].join('\n'),
        );
        if (problems.length > 0) {
          process.exitCode = 1;
        }
      }),
    );
  }
  await browser.close();
  await server.close();
}

void captureScreenshots(process.argv.slice(2));
