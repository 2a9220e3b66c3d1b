import type { Locale } from '@travel-booking/contract';
import { ARTICLE_CSS } from '../../styles/article-css';

/** The page that a phone's web view shows an article's text in. */

export type ReaderMessage =
  | { kind: 'ready' }
  | { kind: 'height'; height: number }
  | { kind: 'chip'; destinationId: string }
  | { kind: 'link'; href: string };

/** No script in the page may run, and nothing may be fetched from anywhere. */
const POLICY = `default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'`;

export function readerPage(
  html: string,
  locale: Locale,
  fontSize: number,
): string {
  return `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>body { margin: 0; font-size: ${fontSize}px; }${ARTICLE_CSS}</style>
</head><body><div class="article-body">${html}</div></body></html>`;
}

/** The web view injects this itself, which the page's policy doesn't govern. */
export const READER_SCRIPT = `(() => {
  const send = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const text = document.querySelector('.article-body');
  const measure = () => send({ kind: 'height', height: Math.ceil(text.getBoundingClientRect().height) });
  new ResizeObserver(measure).observe(text);
  text.addEventListener('click', (event) => {
    const target = event.target.closest('button, a');
    if (!target) return;
    event.preventDefault();
    const destinationId = target.dataset.destination;
    send(destinationId ? { kind: 'chip', destinationId } : { kind: 'link', href: target.getAttribute('href') });
  });
  measure();
  send({ kind: 'ready' });
})(); true;`;

export function showPictureScript(pictureId: string, dataUri: string): string {
  return `document.querySelectorAll('[data-picture="${pictureId}"]').forEach((image) => { image.src = ${JSON.stringify(dataUri)}; }); true;`;
}
