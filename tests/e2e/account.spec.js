import { createAccount } from '../../dev/accounts.js';
import { auth, firestore } from '../../dev/admin.js';
import { captureScreen, expect, openTab, setOffline, signIn, test } from './fixtures.js';

const PORTUGUESE = { locale: 'pt-BR' };
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function editDisplayName(page, displayName) {
  await openTab(page, 'More');
  await clickButton(page, 'Editar nome');
  await page.getByRole('textbox', { name: 'Nome' }).fill(displayName);
  await clickButton(page, 'Salvar');
}

/** Searches the bytes of every file that SQLite keeps in the browser. */
function isTextStoredOnDevice(page, text) {
  return page.evaluate(async (searchText) => {
    async function searchEntry(handle) {
      if (handle.kind === 'file') return (await (await handle.getFile()).text()).includes(searchText);
      return (await Array.fromAsync(handle.values(), searchEntry)).includes(true);
    }
    return searchEntry(await navigator.storage.getDirectory());
  }, text);
}

test('More edits the name, keeps the language and opens the privacy and credits pages', async ({
  openDevice,
}) => {
  const account = await createAccount({ plan: 'strategist' });
  const page = await openDevice(account, PORTUGUESE);
  await editDisplayName(page, ' ');
  await expect(page.getByText('Informe seu nome.')).toBeVisible();
  await captureScreen(page, 'more-name');
  const displayName = 'Maria Aparecida da Conceição Albuquerque Guimarães';
  await page.getByRole('textbox', { name: 'Nome' }).fill(displayName);
  await clickButton(page, 'Salvar');
  await expect
    .poll(async () => (await firestore.doc(`users/${account.uid}`).get()).get('displayName'))
    .toBe(displayName);
  await captureScreen(page, 'more');

  for (const [routeName, expectedText] of Object.entries({
    Privacy: 'O que uma nota compartilha',
    DataCredits: 'GeoNames',
  })) {
    await page.getByTestId(`more-link-${routeName}`).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `more-${routeName}`);
    await clickButton(page, 'Voltar');
  }

  await page.getByRole('radio', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('every link in More opens a screen', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await openTab(page, 'More');
  await expect(page.getByTestId('more-link-Reports')).toBeVisible();
  for (const link of await page.getByTestId(/^more-link-/).all()) {
    await link.click();
    await clickButton(page, 'Back');
  }
});

test('sign-out warns about an unsynced edit and erases the local data', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account, PORTUGUESE);
  await setOffline(page, true);
  await editDisplayName(page, 'Nome Local');
  await clickButton(page, 'Sair da conta');
  await expect(page.getByText('1 alteração ainda não foi sincronizada e será perdida.')).toBeVisible();
  await captureScreen(page, 'more-sign-out');
  expect(await isTextStoredOnDevice(page, 'Nome Local')).toBe(true);

  await clickButton(page, 'Sair mesmo assim');
  await expect(page.getByTestId('email-input')).toBeVisible();
  expect(await isTextStoredOnDevice(page, 'Nome Local')).toBe(false);
  await setOffline(page, false);
  await signIn(page, account);
  await openTab(page, 'More');
  await expect(page.getByRole('heading', { name: 'Ana', exact: true })).toBeVisible();
});

test('deletion needs the password, and a device that was offline writes nothing back', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account, { ...PORTUGUESE, colorScheme: 'dark' });
  const offlinePage = await openDevice(account, PORTUGUESE);
  await setOffline(offlinePage, true);
  await editDisplayName(offlinePage, 'Nome Local');

  async function requestDeletion(password) {
    await page.getByTestId('password-input').fill(password);
    await clickButton(page, 'Excluir minha conta');
    await clickButton(page, 'Excluir para sempre');
  }
  await openTab(page, 'More');
  await page.getByTestId('more-link-DeleteAccount').click();
  await requestDeletion('incorrect-password');
  await expect(page.getByText('Senha incorreta.')).toBeVisible();
  await captureScreen(page, 'delete-account');
  expect((await auth.getUser(account.uid)).email).toBe(account.email);
  await requestDeletion(account.password);
  await expect(page.getByText('Sua conta foi excluída.')).toBeVisible();

  await setOffline(offlinePage, false);
  await expect(offlinePage.getByText('Sua conta foi excluída.')).toBeVisible();
  await captureScreen(offlinePage, 'delete-account-done');
  const profileRef = firestore.doc(`users/${account.uid}`);
  expect([(await profileRef.get()).exists, await profileRef.listCollections()]).toEqual([false, []]);
  for (const device of [page, offlinePage])
    expect(await isTextStoredOnDevice(device, account.uid)).toBe(false);
});

test('Google sign-in asks for the 18+ confirmation once, and Google confirms the deletion', async ({
  page,
}) => {
  await page.goto('/');
  await clickButton(page, 'Continue with Google');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Gabriela Lima');
  await page.getByTestId('submit-button').click();
  await expect(page.getByRole('alert')).toContainText('18');
  await page.getByRole('checkbox').click();
  await page.getByTestId('submit-button').click();

  await openTab(page, 'More');
  const { uid } = await auth.getUserByEmail(await page.getByText(/^google-.*@sobrou\.test$/).textContent());
  await clickButton(page, 'Sign out');
  await page.getByTestId('confirm-sign-out').click();
  await clickButton(page, 'Continue with Google');

  await openTab(page, 'More');
  await page.getByTestId('more-link-DeleteAccount').click();
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete permanently');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
