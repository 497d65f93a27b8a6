import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: 'build/playwright',
  timeout: 180_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {launchOptions: getChromiumLaunchOptions(), locale: 'en-GB'},
});
