import { pathToFileURL } from 'node:url';
import { glob } from 'tinyglobby';
import { createAccount } from '../accounts.js';
import { portalOrigin, rootDirectory } from '../environment.js';
import { TEST_LOGINS } from '../testLogins.js';

/**
 * Creates the test logins, then calls the default export of each dev/seed/*.js in name order with
 * `{ accounts, portalOrigin }`. `accounts` has the keys of TEST_LOGINS.
 */
export async function seedDatabase() {
  const accounts = {};
  for (const [name, login] of Object.entries(TEST_LOGINS)) {
    accounts[name] = await createAccount({ ...login, language: 'pt-BR' });
  }
  const stepPaths = await glob('dev/seed/*.js', {
    cwd: rootDirectory,
    absolute: true,
    ignore: '**/*.test.js',
  });
  for (const stepPath of stepPaths.sort()) {
    const { default: runStep } = await import(pathToFileURL(stepPath));
    await runStep({ accounts, portalOrigin });
  }
}
