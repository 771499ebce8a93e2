export function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a page, `{ body, contentType }`, with the markup `content` in its body. */
export function renderHtmlPage({
  title,
  content,
  style = 'body { font-family: sans-serif; }',
  language = 'pt-BR',
}) {
  const body = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>${style}</style>
</head>
<body>${content}</body>
</html>`;
  return { body, contentType: 'text/html; charset=utf-8' };
}

/** Returns the Buffer encoding for the charset that `contentType` declares. */
export function getEncoding(contentType) {
  return /iso-8859-1/i.test(contentType) ? 'latin1' : 'utf8';
}

export function sendPage(response, { body, contentType }, status = 200) {
  response.writeHead(status, { 'content-type': contentType, 'cache-control': 'no-store' });
  response.end(body, getEncoding(contentType));
}

export function sendText(response, status, text) {
  sendPage(response, { body: text, contentType: 'text/plain; charset=utf-8' }, status);
}

export function sendRedirect(response, location) {
  response.writeHead(302, { location }).end();
}
