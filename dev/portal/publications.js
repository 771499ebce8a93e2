// A publication is what the dev portal serves for one access key: `{ receipt, page, failure?, serverOnly? }`.
import { isUtf8 } from 'node:buffer';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { isValidAccessKey } from '@sobrou/domain/nfce/accessKey';
import { findPortalByAccessKey } from '@sobrou/domain/nfce/portals';
import { parseReceiptPage } from '../../functions/receipts/parser/parseReceiptPage.js';
import { FAILURES } from './failures.js';
import { getEncoding } from './html.js';
import { renderReceiptPage } from './layouts/index.js';
import { getStateLayout } from './stateFlows.js';

export function createPublication({ receipt, layout, failure, serverOnly }) {
  if (failure && !Object.hasOwn(FAILURES, failure)) {
    throw new Error(`failure is "${failure}"; expected one of ${Object.keys(FAILURES).join(', ')}`);
  }
  const { uf } = findPortalByAccessKey(receipt.accessKey);
  return { receipt, page: renderReceiptPage(layout ?? getStateLayout(uf), receipt), failure, serverOnly };
}

function readSavedPage(filePath) {
  const bytes = readFileSync(filePath);
  // A saved file has no HTTP header, and its own declaration is wrong if it was saved after decoding.
  const charset = isUtf8(bytes) ? 'utf-8' : 'iso-8859-1';
  const contentType = `text/${/\.xml$/i.test(filePath) ? 'xml' : 'html'}; charset=${charset}`;
  const { receipt } = parseReceiptPage({ body: bytes, contentType });
  const portal = isValidAccessKey(receipt?.accessKey) && findPortalByAccessKey(receipt.accessKey);
  if (!portal) return null;
  return {
    receipt: { ...receipt, qrUrl: `${portal.url}?p=${receipt.accessKey}|3|1` },
    page: { body: bytes.toString(getEncoding(contentType)), contentType },
    note: `Saved page ${path.basename(filePath)}`,
  };
}

/** Returns a publication for each HTML or XML file in `directory` that shows a receipt with a valid key. */
export function readSavedPages(directory) {
  return readdirSync(directory)
    .filter((fileName) => /\.(?:html?|xml)$/i.test(fileName))
    .map((fileName) => readSavedPage(path.join(directory, fileName)))
    .filter(Boolean);
}
