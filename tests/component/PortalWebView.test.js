import { act, render, screen } from '@testing-library/react-native';
import { MAX_REDIRECTS } from '@sobrou/domain/nfce/limits';
import { PORTALS } from '@sobrou/domain/nfce/portals';
import { PortalWebView } from '../../components/receipts/PortalWebView.js';
import { MAX_PAGES_PER_VIEW } from '../../hooks/usePortalMessages.js';
import { createPortalScript } from '../../services/receipts/portalScript.js';

const PORTAL_ORIGIN = `https://${PORTALS.RJ.hosts[0]}`;
const OUTSIDE_URL = 'https://outside.invalid/';
const PAGE = { text: '<html></html>', contentType: 'text/html; charset=utf-8' };

async function renderWebView(uf = 'RJ') {
  const handlers = { onPage: jest.fn(), onLoadEnd: jest.fn(), onError: jest.fn() };
  await render(<PortalWebView uf={uf} url={PORTALS[uf].url} {...handlers} />);
  return handlers;
}

function getWebViewProps() {
  return screen.getByTestId('portal-web-view').props;
}

function callHandler(handlerName, argument) {
  let result;
  act(() => {
    result = getWebViewProps()[handlerName](argument);
  });
  return result;
}

function emitEvent(handlerName, nativeEvent = {}) {
  const event = { nativeEvent, preventDefault: jest.fn() };
  callHandler(handlerName, event);
  return event;
}

function requestLoad(url, isTopFrame) {
  return callHandler('onShouldStartLoadWithRequest', { url, isTopFrame });
}

function postPage(signature, url = PORTAL_ORIGIN) {
  emitEvent('onMessage', { url, data: JSON.stringify({ signature, ...PAGE }) });
}

test('loads the portal with the script and hands no URL to another app', async () => {
  await renderWebView();
  expect(getWebViewProps()).toMatchObject({
    source: { uri: PORTALS.RJ.url },
    injectedJavaScript: createPortalScript('RJ'),
    originWhitelist: ['*'],
  });
});

test.each([true, undefined])('keeps a navigation with isTopFrame %s on the portal', async (isTopFrame) => {
  await renderWebView();
  expect(requestLoad(`${PORTAL_ORIGIN}/other`, isTopFrame)).toBe(true);
  for (const url of [
    OUTSIDE_URL,
    PORTALS.SP.url,
    `${PORTAL_ORIGIN}@outside.invalid/`,
    'intent://scan',
    'tel:0800',
  ]) {
    expect(requestLoad(url, isTopFrame)).toBe(false);
  }
});

test('lets captcha frames load', async () => {
  await renderWebView();
  expect(
    [OUTSIDE_URL, 'about:blank', 'about:srcdoc', 'tel:0800'].map((url) => requestLoad(url, false)),
  ).toEqual([true, true, true, false]);
});

test('upgrades a redirect to HTTP and reports an error when that loops', async () => {
  const { onError } = await renderWebView();
  const cleartextUrl = `http://${PORTALS.RJ.hosts[0]}/next?cid=1`;
  for (let count = 0; count < MAX_REDIRECTS; count += 1) expect(requestLoad(cleartextUrl)).toBe(false);
  expect(getWebViewProps().source.uri).toBe(`${PORTAL_ORIGIN}/next?cid=1`);
  expect(onError).not.toHaveBeenCalled();
  requestLoad(cleartextUrl);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('allows HTTP on a portal that needs it', async () => {
  await renderWebView('BA');
  expect(requestLoad(PORTALS.BA.url, true)).toBe(true);
});

test('returns to the portal after a navigation that the platform did not ask about', async () => {
  await renderWebView();
  const firstWebView = screen.getByTestId('portal-web-view');
  emitEvent('onLoadStart', { url: `${PORTAL_ORIGIN}/other` });
  expect(screen.getByTestId('portal-web-view') === firstWebView).toBe(true);
  emitEvent('onLoadStart', { url: OUTSIDE_URL });
  expect(screen.getByTestId('portal-web-view') === firstWebView).toBe(false);
  expect(getWebViewProps().source.uri).toBe(PORTALS.RJ.url);
});

test('shows a new window in place only when it is on the portal', async () => {
  await renderWebView();
  emitEvent('onOpenWindow', { targetUrl: `${PORTAL_ORIGIN}/danfe` });
  emitEvent('onOpenWindow', { targetUrl: OUTSIDE_URL });
  expect(getWebViewProps().source.uri).toBe(`${PORTAL_ORIGIN}/danfe`);
});

test('passes each finding on once, up to MAX_PAGES_PER_VIEW', async () => {
  const { onPage } = await renderWebView();
  postPage('refusal');
  postPage('refusal');
  expect(onPage.mock.calls).toEqual([[PAGE]]);
  for (let index = 0; index < 20; index += 1) postPage(`receipt:${index}`);
  expect(onPage).toHaveBeenCalledTimes(MAX_PAGES_PER_VIEW);
});

test('ignores malformed messages and those of other origins', async () => {
  const { onPage } = await renderWebView();
  postPage('receipt:1', OUTSIDE_URL);
  for (const data of ['ready', 'null', '{"text":1}']) emitEvent('onMessage', { url: PORTAL_ORIGIN, data });
  expect(onPage).not.toHaveBeenCalled();
});

test('reports finished loads, failed loads and a terminated renderer', async () => {
  const { onLoadEnd, onError } = await renderWebView();
  emitEvent('onLoadEnd');
  expect(emitEvent('onError').preventDefault).toHaveBeenCalled();
  emitEvent('onRenderProcessGone');
  emitEvent('onContentProcessDidTerminate');
  expect(onLoadEnd).toHaveBeenCalledTimes(1);
  expect(onError).toHaveBeenCalledTimes(3);
});
