// Grants a plan or scan credits with the operator's Application Default Credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { grantEntitlements } from '../functions/billing/grantEntitlements.js';

const USAGE = 'Usage: npm run grant -- --project ID --email ADDRESS [--plan PLAN [--days N]] [--credits N]';
const OPTION_NAMES = ['project', 'email', 'plan', 'days', 'credits'];

try {
  const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' }]));
  const { project: projectId, ...grant } = parseArgs({ options }).values;
  if (!projectId) throw new Error('--project is required');

  const app = initializeApp({ projectId });
  const dependencies = { firestore: getFirestore(app), auth: getAuth(app), nowMs: Date.now() };
  console.log(await grantEntitlements(dependencies, grant));
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
