import { colors } from './colors';
import { radius } from './layout';

/** Points, before the reader's text size is applied. Everything else is in `em`. */
export const ARTICLE_FONT_SIZE = 17;
/** The same in a browser, where `rem` follows the reader's text size. */
export const ARTICLE_WEB_FONT_SIZE = `${ARTICLE_FONT_SIZE / 16}rem`;

// A map pin, drawn with borders so that the page needs no picture or icon font.
const PIN = `content: ''; display: inline-block; box-sizing: border-box; width: 0.72em; height: 0.72em; margin-right: 0.42em;
  border: 0.23em solid ${colors.accentText}; border-radius: 50% 50% 50% 0; transform: translateY(-0.06em) rotate(-45deg);`;

/** Typesets an article's body, for the reader and the editor alike. */
export const ARTICLE_CSS = `
.article-body { display: flow-root; color: ${colors.text}; line-height: 1.68; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
.article-body:lang(ja) { line-height: 1.9; letter-spacing: 0.02em; line-break: strict; }
.article-body:lang(ja) em { font-style: normal; text-emphasis: filled sesame; }
.article-body p { margin: 0 0 1.1em; }
.article-body h2 { margin: 1.7em 0 0.55em; font-size: 1.3em; line-height: 1.35; }
.article-body h3 { margin: 1.5em 0 0.5em; font-size: 1.08em; line-height: 1.4; }
.article-body > :first-child { margin-top: 0; }
.article-body ul, .article-body ol { margin: 0 0 1.2em; padding-left: 1.5em; }
.article-body li { margin-bottom: 0.55em; padding-left: 0.15em; }
.article-body li > p { margin-bottom: 0.3em; }
.article-body li::marker { color: ${colors.accentText}; font-weight: 700; }
.article-body blockquote { margin: 1.6em 0; padding: 0.1em 0 0.1em 0.9em; border-left: 3px solid ${colors.accent}; font-size: 1.12em; font-weight: 600; line-height: 1.55; }
.article-body blockquote > :last-child { margin-bottom: 0; }
.article-body a { color: ${colors.primary}; text-underline-offset: 0.18em; }
.article-body a[href^='tel:'] { white-space: nowrap; }
.article-body s { color: ${colors.secondaryText}; }
.article-body rt { font-size: 0.55em; letter-spacing: 0; }
.article-body table { display: block; max-width: 100%; margin: 1.4em 0; overflow-x: auto; border-collapse: collapse; font-size: 0.88em; line-height: 1.5; font-variant-numeric: tabular-nums; }
.article-body th, .article-body td { min-width: 4.5em; padding: 0.5em 0.75em; border: 1px solid ${colors.border}; text-align: left; vertical-align: top; overflow-wrap: normal; }
.article-body th { background: ${colors.fill}; }
.article-body th p, .article-body td p { margin: 0; }
.article-body figure { margin: 1.6em 0; }
.article-body img { display: block; width: 100%; height: auto; margin-inline: auto; border-radius: ${radius.md}px; background: ${colors.fill}; }
.article-body > img { margin: 1.6em auto; }
.article-body figcaption { margin-top: 0.6em; color: ${colors.secondaryText}; font-size: 0.82em; line-height: 1.5; }
.article-body [data-destination] { position: relative; display: inline-block; box-sizing: border-box; max-width: 100%; margin: 0 0.08em; padding: 0.06em 0.62em 0.08em 0.55em;
  border: 0; border-radius: 0.85em; background: ${colors.fill}; color: inherit; font: inherit; font-weight: 600; line-height: 1.42; text-align: left; }
.article-body [data-destination]::before { ${PIN} }
.article-body button { cursor: pointer; -webkit-tap-highlight-color: transparent; }
.article-body button::after { content: ''; position: absolute; inset: -9px 0; }
.article-body button:hover, .article-body button:active { background: ${colors.sage}; }
.article-body button small { display: inline-block; font-size: 0.82em; font-weight: 400; white-space: pre; }
`;

export const ARTICLE_EDITOR_CSS = `${ARTICLE_CSS}
.article-body.ProseMirror { box-sizing: border-box; min-height: 100%; padding: 16px 16px 96px; outline: none; }
.article-body .ProseMirror-selectednode { outline: 3px solid ${colors.primary}; outline-offset: 2px; }
.article-body figure.ProseMirror-selectednode { border-radius: ${radius.md}px; }
.article-body .selectedCell { background: ${colors.sage}; }
.article-body .is-editor-empty:first-child::before { content: attr(data-placeholder); float: left; height: 0; color: ${colors.secondaryText}; pointer-events: none; }
`;
