import { DomUtils, parseDocument } from 'htmlparser2';

/** The text of the page's body, with one space between elements. */
export function extractBodyText(html: string): string {
  const root = parseDocument(html.replaceAll('<', ' <'));
  const body = DomUtils.getElementsByTagName('body', root);
  return DomUtils.textContent(body).replace(/\s+/g, ' ').trim();
}
