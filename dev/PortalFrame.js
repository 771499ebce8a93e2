import { useEffect, useEffectEvent, useRef } from 'react';
import { usePortalMessages } from '../hooks/usePortalMessages.js';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/**
 * Returns the browser's substitute for `PortalWebView`, with the same props. It shows the dev portal at
 * `portalOrigin` through `portal/webViewPage.js`, which runs the production script.
 */
export function createPortalFrame(portalOrigin) {
  return function PortalFrame({ uf, url, onPage, onLoadEnd, onError }) {
    const frameRef = useRef(null);
    const handlePortalMessage = usePortalMessages(onPage);

    const handleMessage = useEffectEvent(({ source, data: message }) => {
      if (source !== frameRef.current?.contentWindow) return;
      if (message.type === 'message') handlePortalMessage(message.data);
      if (message.type === 'loadEnd') onLoadEnd();
      if (message.type === 'error') onError();
    });

    useEffect(() => {
      const forwardMessage = (event) => handleMessage(event);
      window.addEventListener('message', forwardMessage);
      return () => window.removeEventListener('message', forwardMessage);
    }, []);

    return (
      <iframe
        ref={frameRef}
        title="WebView"
        src={`${portalOrigin}/webview?${new URLSearchParams({ uf, url })}`}
        style={FRAME_STYLE}
      />
    );
  };
}
