import { Platform } from 'react-native';
import { portalOrigin } from './appAddresses.js';
import { createPortalFrame } from './PortalFrame.js';

/** A browser has no WebView, so it frames the dev portal. A phone uses the production component. */
export const PortalView =
  Platform.OS === 'web'
    ? createPortalFrame(portalOrigin)
    : require('../components/receipts/PortalWebView.js').PortalWebView;
