import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { MAX_REDIRECTS } from '@sobrou/domain/nfce/limits';
import { isPortalUrl, upgradePortalUrl } from '@sobrou/domain/nfce/portals';
import { usePortalMessages } from '../../hooks/usePortalMessages.js';
import { createPortalScript } from '../../services/receipts/portalScript.js';

// The library opens a URL outside this list in another app, without consulting `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];
const FRAME_URL_PATTERN = /^(?:https?|about|blob|data):/i;

/**
 * Shows `url` on the portal of `uf` and calls `onPage({ text, contentType })` when the portal shows the
 * receipt or a final refusal. `onLoadEnd` follows each page load and `onError` a failed one. Remount to retry.
 */
export function PortalWebView({ uf, url, onPage, onLoadEnd, onError }) {
  // A new `count` remounts the WebView, which otherwise ignores a source equal to its last. Cookies survive.
  const [navigation, setNavigation] = useState({ uri: url, count: 0 });
  const handlePortalMessage = usePortalMessages(onPage);

  function restartAt(uri) {
    if (navigation.count >= MAX_REDIRECTS) onError();
    else setNavigation({ uri, count: navigation.count + 1 });
  }

  // iOS asks for every frame, including a captcha's. Android asks only for the top frame, and may omit `isTopFrame`.
  function shouldStartLoad(request) {
    if (request.isTopFrame === false) return FRAME_URL_PATTERN.test(request.url);
    if (!isPortalUrl(uf, request.url)) return false;
    const upgradedUrl = upgradePortalUrl(request.url);
    if (upgradedUrl !== request.url) restartAt(upgradedUrl);
    return upgradedUrl === request.url;
  }

  // Android skips `shouldStartLoad` for a POST, and allows a navigation that JavaScript has not refused in 250 ms.
  function handleLoadStart({ nativeEvent }) {
    if (/^https?:/i.test(nativeEvent.url) && !isPortalUrl(uf, nativeEvent.url)) restartAt(url);
  }

  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (isPortalUrl(uf, targetUrl)) restartAt(upgradePortalUrl(targetUrl));
  }

  // Frames of any origin can reach the message bridge.
  function handleMessage({ nativeEvent }) {
    if (isPortalUrl(uf, nativeEvent.url)) handlePortalMessage(nativeEvent.data);
  }

  function handleError(event) {
    // The default is an untranslated error view.
    event.preventDefault();
    onError();
  }

  return (
    <WebView
      key={navigation.count}
      testID="portal-web-view"
      source={{ uri: navigation.uri }}
      originWhitelist={ALL_ORIGINS}
      allowsLinkPreview={false}
      injectedJavaScript={createPortalScript(uf)}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={handleOpenWindow}
      onLoadStart={handleLoadStart}
      onLoadEnd={() => onLoadEnd()}
      onMessage={handleMessage}
      onError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
    />
  );
}
