import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/accounts.js';
import { auth, firestore } from '../../dev/admin.js';
import { getOrigin, PROJECT_ID } from '../../dev/environment.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { captureScreen, expect, setOffline, signIn, test } from './fixtures.js';

async function submitCredentials(page, email, password) {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('password-input').fill(password);
  await page.getByTestId('submit-button').click();
}

test('sign-up needs the 18+ confirmation and creates the Profile', async ({ openDevice }) => {
  const email = `${randomUUID()}@sobrou.test`;
  const page = await openDevice(null, { locale: 'pt-BR' });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Entrar', exact: true })).toBeVisible();
  await captureScreen(page, 'sign-in');
  await page.getByRole('button', { name: 'Cadastre-se' }).click();
  await page.getByLabel('Nome').fill(' Ana Souza ');
  await submitCredentials(page, ` ${email.toUpperCase()}`, TEST_PASSWORD);
  await expect(page.getByText('só para maiores de 18 anos')).toBeVisible();
  await expect(auth.getUserByEmail(email)).rejects.toThrow();
  await captureScreen(page, 'sign-up');

  await page.getByRole('checkbox', { name: 'Tenho 18 anos ou mais' }).click();
  await page.getByTestId('submit-button').click();
  await expect(page.getByTestId('home-balance')).toBeVisible();
  await captureScreen(page, 'home-new-account');
  const { uid } = await auth.getUserByEmail(email);
  expect((await firestore.doc(`users/${uid}`).get()).data()).toMatchObject({
    displayName: 'Ana Souza',
    plan: 'explorer',
    adultConfirmedAt: expect.any(Number),
  });
});

test('an account without a Profile cannot continue without the 18+ confirmation', async ({ page }) => {
  const { email } = await auth.createUser({
    email: `${randomUUID()}@sobrou.test`,
    password: TEST_PASSWORD,
    displayName: 'Bia',
  });
  await page.goto('/');
  await submitCredentials(page, email, TEST_PASSWORD);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByText('for adults aged 18 and over')).toBeVisible();
  await captureScreen(page, 'profile-setup');
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByTestId('home-balance')).toBeVisible();
});

test('a slow, refused or unreachable sign-in keeps the form', async ({ page }) => {
  const account = await createAccount();
  let releaseRequest;
  const requestRelease = new Promise((resolve) => (releaseRequest = resolve));
  await page.route('**/accounts:signInWithPassword*', (route) => requestRelease.then(() => route.fallback()));
  await page.goto('/');
  await submitCredentials(page, account.email, 'wrong-password');
  await expect(page.getByTestId('submit-button')).toHaveAttribute('aria-busy', 'true');
  releaseRequest();
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();

  await setOffline(page, true);
  await page.getByTestId('submit-button').click();
  await expect(page.getByText('We could not reach the server')).toBeVisible();
  await expect(page.getByTestId('email-input')).toHaveValue(account.email);
  await expect(page.getByTestId('password-input')).toHaveValue('wrong-password');
  await captureScreen(page, 'sign-in-offline');
});

test('password reset sends a link', async ({ page, request }) => {
  const { email } = await createAccount();
  await page.goto('/');
  await page.getByTestId('email-input').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText('the link is on its way')).toBeVisible();
  await captureScreen(page, 'password-reset');

  const response = await request.get(`${getOrigin('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('the session survives a restart, also offline', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.reload();
  await expect(page.getByTestId('home-balance')).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByTestId('home-balance')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

test('a second tab explains itself and works once the first closes @transactions', async ({
  page,
  context,
}) => {
  await signIn(page, await createAccount());
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('already open in another tab')).toBeVisible();
  await captureScreen(secondPage, 'second-tab');
  await page.close();
  await secondPage.getByRole('button', { name: 'Retry' }).click();
  await expect(secondPage.getByTestId('home-balance')).toBeVisible();
});
