export const TEST_PASSWORD = 'sobrou123';

/** The accounts that `npm run dev` creates. `new` has no data; the others receive the sample data. */
export const TEST_LOGINS = {
  new: { email: 'new@sobrou.test', displayName: 'Nina', plan: 'explorer' },
  explorer: { email: 'explorer@sobrou.test', displayName: 'Eduardo', plan: 'explorer' },
  strategist: { email: 'strategist@sobrou.test', displayName: 'Sofia', plan: 'strategist' },
  visionary: { email: 'visionary@sobrou.test', displayName: 'Vitória', plan: 'visionary' },
};
