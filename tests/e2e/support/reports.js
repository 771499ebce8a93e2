import { openTab } from './app.js';

export const getRadio = (container, name) => container.getByRole('radio', { name, exact: true });
export const navigateBack = (page) =>
  page
    .getByRole('button', { name: /^(Back|Voltar)$/ })
    .last()
    .click();

export async function openFromMore(page, routeName) {
  await openTab(page, 'More');
  await page.getByTestId(`more-link-${routeName}`).click();
}
