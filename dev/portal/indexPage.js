import QRCode from 'qrcode';
import { formatMoney } from '@sobrou/domain/money';
import { findPortalByAccessKey } from '@sobrou/domain/nfce/portals';
import { getReadableStoreName } from '@sobrou/domain/stores/storeName';
import { escapeHtml, renderHtmlPage } from './html.js';
import { toDevPortalPath } from './transport.js';

const STYLE = `
  body { max-width: 1040px; margin: 0 auto; padding: 24px; font: 16px/1.4 system-ui, sans-serif; color: #1f2430; background: #f3f4f8; }
  ul { display: grid; grid-template-columns: repeat(auto-fill, minmax(280px, 1fr)); gap: 20px; padding: 0; }
  li { display: flex; flex-direction: column; gap: 6px; padding: 20px; background: #fff; border-radius: 16px; }
  li h2, li p { margin: 0; font-size: 15px; }
  li h2 { font-size: 18px; }
  svg { width: 240px; margin: auto auto 0; }
  input, button { min-height: 44px; box-sizing: border-box; padding: 0 12px; font: inherit; border-radius: 10px; }
  input { font-size: 13px; color: #555b69; border: 1px solid #c5c9d4; }
  button { font-weight: 600; color: #fff; background: #24486b; border: 0; cursor: pointer; }
  a { padding: 8px; color: #24486b; text-align: center; }`;

// `navigator.clipboard` is unavailable over HTTP on a LAN address.
const COPY_SCRIPT = `for (const button of document.querySelectorAll('button')) {
  button.onclick = () => {
    button.previousElementSibling.select();
    if (document.execCommand('copy')) button.textContent = 'Copied';
    setTimeout(() => (button.textContent = 'Copy link'), 2000);
  };
}`;

async function renderCard({ receipt, note }) {
  const { accessKey, store, issuedAt, items, totalCents, qrUrl } = receipt;
  const { uf } = findPortalByAccessKey(accessKey);
  return `<li>
    <h2>${escapeHtml(getReadableStoreName(store))}</h2>
    <p>${formatMoney(totalCents)} · ${items.length} items · ${issuedAt.slice(0, 10)} · ${uf}</p>
    <p>${escapeHtml(note)}</p>
    ${await QRCode.toString(qrUrl, { type: 'svg' })}
    <input readonly aria-label="Receipt link" value="${escapeHtml(qrUrl)}">
    <button>Copy link</button>
    <a href="${escapeHtml(toDevPortalPath(qrUrl))}">View the portal page</a>
  </li>`;
}

export async function renderIndexPage(publications) {
  const cards = await Promise.all(publications.map(renderCard));
  return renderHtmlPage({
    title: 'Sobrou sample receipts',
    language: 'en',
    style: STYLE,
    content: `<main><h1>Sample receipts</h1>
      <p>Copy a link, press <b>Scan receipt</b> in Sobrou and paste it, or point the app's camera at a code.</p>
      <ul>${cards.join('')}</ul></main><script>${COPY_SCRIPT}</script>`,
  });
}
