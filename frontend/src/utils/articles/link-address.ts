import { ARTICLE_LINK, plainWidth, readPhone } from '@travel-booking/contract';

/** `03(1234)5678` and `+81 3 1234 5678` keep their groups, which readers see. */
function telephoneLink(typed: string): string | null {
  const number = readPhone(typed).replace(/^tel[:.]? ?/i, '');
  const groups = number.match(/\+?\d+/g) ?? [];
  const isNumber =
    /^\+?[\d ().-]+$/.test(number) && /^\+?\d{3,15}$/.test(groups.join(''));
  return isNumber ? `tel:${groups.join('-')}` : null;
}

/** A link as people type it (`example.com`, an e-mail address, a telephone number, full width); null if it isn't one. */
export function readLinkAddress(typed: string): string | null {
  const text = plainWidth(typed);
  const telephone = telephoneLink(typed.replace(/^(\+\d+) ?\(0\)/, '$1 '));
  if (telephone) return telephone;
  if (ARTICLE_LINK.test(text)) return text;
  if (/^[\w.+-]+@[\w-]+(\.[\w-]+)+$/.test(text)) return `mailto:${text}`;
  return /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/.test(text) ? `https://${text}` : null;
}
