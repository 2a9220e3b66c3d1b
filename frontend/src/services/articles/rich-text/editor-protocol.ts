import type { Locale } from '@travel-booking/contract';
import type { NamedPlace } from '../../../utils/articles/place-mentions';

/** What passes between the editor's controls and its text area, which on a phone is another page. */

export const FORMATS = [
  'heading',
  'subheading',
  'bold',
  'italic',
  'strike',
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

export interface BodyRuby {
  word: string;
  /** Empty for a word that has none. */
  reading: string;
}

export const TABLE_EDITS = [
  'addRowAfter',
  'addColumnAfter',
  'toggleHeaderRow',
  'deleteRow',
  'deleteColumn',
  'deleteTable',
] as const;
export type TableEdit = (typeof TABLE_EDITS)[number];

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
  | { kind: 'setRuby'; ruby: BodyRuby }
  | { kind: 'insertTable' }
  | { kind: 'editTable'; edit: TableEdit }
  | { kind: 'insertChip'; chip: BodyChip }
  | { kind: 'chipFirstMention'; chip: BodyChip; places: NamedPlace[] }
  | { kind: 'setPicture'; picture: BodyPicture }
  | { kind: 'removePicture' };

export interface EditorSelection {
  formats: Format[];
  link: string | null;
  picture: BodyPicture | null;
  /** The selected word, with its reading if it has one. */
  ruby: BodyRuby;
  isInTable: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

export const NOTHING_SELECTED: EditorSelection = {
  formats: [],
  link: null,
  picture: null,
  ruby: { word: '', reading: '' },
  isInTable: false,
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
