import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('\n');
  return value === undefined || value === null || value === false ? '' : escapeHtml(value);
}

/** Template tag for HTML and XML. It escapes every value except the results of other `markup` calls. */
export function markup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(serializeValue)));
}

/** Marks `source` as already escaped for its context. */
export function trustMarkup(source) {
  return new Markup(source);
}

export function createHtmlResponse(content) {
  const page = markup`<!DOCTYPE html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Consulta NFC-e</title>
</head>
<body>
${content}
</body>
</html>`;
  return { body: String(page), contentType: 'text/html; charset=utf-8' };
}

export function createXmlResponse(content) {
  return { body: `<?xml version="1.0" encoding="UTF-8"?>${content}`, contentType: 'text/xml; charset=utf-8' };
}
