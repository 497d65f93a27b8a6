import type {Page} from '@playwright/test';

/** Returns a list that receives each warning, error and exception of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(String(error)));
  page.on('console', message => {
    if (message.type() === 'warning' || message.type() === 'error') {
      problems.push(message.text());
    }
  });
  return problems;
}
