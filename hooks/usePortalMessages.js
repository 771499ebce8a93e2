import { useCallback, useRef } from 'react';

/** Each page costs one of the user's hourly fetches, so a portal that keeps changing or reloading is cut off. */
export const MAX_PAGES_PER_VIEW = 3;

function parseMessage(data) {
  try {
    const { signature, text, contentType } = JSON.parse(data);
    const isComplete = [signature, text, contentType].every((value) => typeof value === 'string');
    return isComplete ? { signature, page: { text, contentType } } : null;
  } catch {
    // The portal's own scripts can post through the same bridge.
    return null;
  }
}

/** Returns a handler for the portal script's messages that calls `onPage` once per finding while mounted. */
export function usePortalMessages(onPage) {
  const signaturesRef = useRef(new Set());
  return useCallback(
    (data) => {
      const signatures = signaturesRef.current;
      const message = parseMessage(data);
      if (!message || signatures.has(message.signature) || signatures.size >= MAX_PAGES_PER_VIEW) return;
      signatures.add(message.signature);
      onPage(message.page);
    },
    [onPage],
  );
}
