import type { Page } from '@playwright/test';

/** Runs in the page. expo-sqlite sends each call to a worker, so this affects every later query. */
export function interceptWorkerMessages(fault: 'error' | 'stall'): void {
  Worker.prototype.postMessage = () => {
    if (fault === 'error') throw new Error('Simulated database failure.');
  };
}

/** Makes every later query of the running preview reject, or never finish. */
export async function breakDatabase(page: Page, fault: 'error' | 'stall'): Promise<void> {
  await page.evaluate(interceptWorkerMessages, fault);
}
