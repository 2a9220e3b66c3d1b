import { ARTICLE_LINK, plainWidth } from '@travel-booking/contract';

/** A link as people type it (`example.com`, an e-mail address, full width); null if it isn't one. */
export function readLinkAddress(typed: string): string | null {
  const text = plainWidth(typed);
  if (ARTICLE_LINK.test(text)) return text;
  if (/^[\w.+-]+@[\w-]+(\.[\w-]+)+$/.test(text)) return `mailto:${text}`;
  return /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/.test(text) ? `https://${text}` : null;
}
