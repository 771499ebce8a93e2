import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unavailableBilling } from '../../services/billing/unavailableBilling.js';
import { navigateTo, renderApp } from './renderApp.js';

const getPlans = async () => [{ productId: 'scan_pack_3', priceCents: 490 }];

async function openPlans({ billing, ...options } = {}) {
  const result = await renderApp({
    services: { billing: { ...unavailableBilling, ...billing } },
    ...options,
  });
  await navigateTo('Plans');
  return result;
}

test('without a store, the screen shows the plans and says that buying is not available yet', async () => {
  await openPlans({ profile: { plan: 'strategist', scansUsedThisMonth: 2, extraScanCredits: 4 } });
  expect(await screen.findByText('Buying plans and scans is not available yet.')).toBeOnTheScreen();
  expect(screen.getByTestId('plan-scans-left')).toHaveTextContent('3');
  expect(screen.getByTestId('scan-credits')).toHaveTextContent('4');
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^plan-card-/)).toHaveLength(3);
  expect(screen.queryByRole('button', { name: /Subscribe|Buy|Restore/ })).toBeNull();
});

test('prices that fail to load can be retried, and buying is disabled offline', async () => {
  const { connectivity } = await openPlans({
    billing: { getPlans: jest.fn(getPlans).mockRejectedValueOnce(new Error('Timeout')) },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('button', { name: /Buy 3 scans/ })).toBeEnabled();
  await act(async () => connectivity.setState(false));
  expect(screen.getByRole('button', { name: /Buy 3 scans/ })).toBeDisabled();
});

test('a payment that the server has not confirmed stays unfinished until the device reconnects', async () => {
  const purchase = { purchaseToken: 'token', finish: jest.fn() };
  const currentEntitlements = jest.fn(async () => []);
  const callFunction = jest.fn(async () => ({ isNew: true })).mockRejectedValueOnce({ code: 'unavailable' });
  const { connectivity } = await openPlans({
    billing: { getPlans, purchase: async () => purchase, currentEntitlements },
    backend: { callFunction },
  });
  fireEvent.press(await screen.findByRole('button', { name: /Buy 3 scans/ }));
  expect(await screen.findByText(/Do not buy again/)).toBeOnTheScreen();
  expect(purchase.finish).not.toHaveBeenCalled();

  currentEntitlements.mockResolvedValue([purchase]);
  await act(async () => connectivity.setState(false));
  await act(async () => connectivity.setState(true));
  await waitFor(() => expect(purchase.finish).toHaveBeenCalledTimes(1));
});

test('an expired plan shows its end date', async () => {
  await openPlans({ profile: { planRenewsAt: new Date(2020, 2, 6, 12).getTime() } });
  expect(await screen.findByText('Your subscription ended on Mar 6, 2020')).toBeOnTheScreen();
});
