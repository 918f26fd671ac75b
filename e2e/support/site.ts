import type { Locator, Page } from '@playwright/test';

export function getButton(
  parent: Page | Locator,
  name: string | RegExp,
): Locator {
  return parent.getByRole('button', { name, exact: true });
}

export async function openTask(page: Page, taskId: string): Promise<void> {
  await page
    .getByTestId(`task-row-${taskId}`)
    .getByRole('button')
    .first()
    .click();
  await page.getByTestId('task-detail').waitFor();
}

/** Opens the access panel from the task screen, and returns it. */
export async function openAccess(page: Page): Promise<Locator> {
  await getButton(page, 'Open access').click();
  const panel = page.getByTestId('access-sheet');
  await panel.waitFor();
  return panel;
}
