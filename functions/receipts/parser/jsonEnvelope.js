import { classifyMessage } from './failures.js';

/**
 * Reads Ceará's API response, whose `xml` field holds HTML and whose `erro` field holds an error.
 * @returns {{ markup: string } | { outcome: string }}
 */
export function readJsonEnvelope(jsonText) {
  let envelope;
  try {
    envelope = JSON.parse(jsonText);
  } catch {
    return { outcome: jsonText.includes('"xml"') ? 'incomplete' : 'unknown_layout' };
  }
  if (typeof envelope.xml === 'string' && envelope.xml.trim() !== '') return { markup: envelope.xml };
  const error = envelope.erro || envelope.error || envelope.mensagem || envelope.message;
  if (!error) return { outcome: 'unknown_layout' };
  return { outcome: classifyMessage(typeof error === 'string' ? error : jsonText) ?? 'portal_error' };
}
