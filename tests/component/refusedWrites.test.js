import { act, screen, waitFor } from '@testing-library/react-native';
import { writeServerRows } from '../support/createTestStore.js';
import { renderApp } from './renderApp.js';

test('a list refused after the plan ended names that cause until the plan is renewed', async () => {
  const { store } = await renderApp({ profile: { planRenewsAt: 1 } });
  await act(() =>
    store.write(async (transaction) => {
      await transaction.insert('shoppingLists', { name: 'Feira' });
      await transaction.execute("UPDATE outbox SET refusal = 'permission-denied'", [], ['outbox']);
    }),
  );
  expect(await screen.findByText(/Your plan has ended/)).toBeOnTheScreen();

  const [profile] = await act(() => store.find('profile'));
  await act(() => writeServerRows(store, { profile: { ...profile, planRenewsAt: Date.now() + 86_400_000 } }));
  await waitFor(() => expect(screen.queryByText(/Your plan has ended/)).not.toBeOnTheScreen());
});
