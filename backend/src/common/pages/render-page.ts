import type { Locale } from '@travel-booking/contract';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const load = createRequire(__filename);

export type Template = (data: object) => string;

/** A Handlebars file, compiled on first use. `{{value}}` is escaped. */
export function template(file: string): Template {
  let compiled: Template | undefined;
  return (data) => {
    compiled ??= (load('handlebars') as typeof import('handlebars')).compile(
      readFileSync(file, 'utf8'),
    );
    return compiled(data);
  };
}

const layout = template(join(__dirname, 'layout.hbs'));

export interface PageFrame {
  title: string;
  locale: Locale;
  /** HTML from a `template`. */
  content: string;
  head?: string;
}

/** Puts a page that the server draws itself in the app's look. */
export function renderPage(frame: PageFrame): string {
  return layout(frame);
}
