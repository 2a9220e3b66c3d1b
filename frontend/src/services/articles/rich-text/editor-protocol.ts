import type { Locale } from '@travel-booking/contract';
import type { NamedPlace } from '../../../utils/articles/place-mentions';

/** What passes between the editor's controls and its text area, which on a phone is another page. */

export const FORMATS = [
  'heading',
  'subheading',
  'bold',
  'italic',
  'bulletList',
  'orderedList',
  'quote',
] as const;
export type Format = (typeof FORMATS)[number];

export interface BodyPicture {
  pictureId: string;
  alt: string;
  caption: string;
}

export interface BodyChip {
  destinationId: string;
  label: string;
}

export interface EditorSetup {
  body: string;
  /** The language that the text is typeset for. */
  locale: Locale;
  label: string;
  placeholder: string;
  /** What goes before and after a picture's path to fetch it. */
  pictureSource: { origin: string; query: string };
}

export type EditorCommand =
  | { kind: 'toggle'; format: Format }
  | { kind: 'undo' }
  | { kind: 'redo' }
  | { kind: 'link'; href: string | null }
  | { kind: 'insertChip'; chip: BodyChip }
  | { kind: 'chipFirstMention'; chip: BodyChip; places: NamedPlace[] }
  | { kind: 'setPicture'; picture: BodyPicture }
  | { kind: 'removePicture' };

export interface EditorSelection {
  formats: Format[];
  link: string | null;
  picture: BodyPicture | null;
  canUndo: boolean;
  canRedo: boolean;
}

export const NOTHING_SELECTED: EditorSelection = {
  formats: [],
  link: null,
  picture: null,
  canUndo: false,
  canRedo: false,
};

export interface EditorListeners {
  onChange: (body: string) => void;
  onSelect: (selection: EditorSelection) => void;
}

export type MessageToPage =
  | { type: 'article-setup'; payload: EditorSetup & { css: string } }
  | { type: 'article-command'; payload: EditorCommand };

export type MessageFromPage =
  | { type: 'article-change'; payload: string }
  | { type: 'article-select'; payload: EditorSelection };
