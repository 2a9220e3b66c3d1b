import { Node } from '@tiptap/core';
import { bodyPicturePath, pictureIdAt } from '@travel-booking/contract';

import type {
  BodyChip,
  BodyPicture,
  BodyRuby,
  EditorSetup,
} from './editor-protocol';

export const ChipNode = Node.create({
  name: 'chip',
  group: 'inline',
  inline: true,
  atom: true,
  marks: '',
  addAttributes: () => ({
    destinationId: { rendered: false },
    label: { rendered: false },
  }),
  parseHTML: () => [
    {
      tag: 'span[data-destination]',
      getAttrs: (chip): BodyChip => ({
        destinationId: chip.dataset.destination ?? '',
        label: chip.textContent ?? '',
      }),
    },
  ],
  renderHTML: ({ node }) => [
    'span',
    { 'data-destination': node.attrs.destinationId },
    node.attrs.label,
  ],
  renderText: ({ node }) => node.attrs.label,
});

function readRuby(ruby: HTMLElement): BodyRuby | false {
  const textOf = (isWanted: (name: string) => boolean): string =>
    [...ruby.childNodes]
      .filter(({ nodeName }) => isWanted(nodeName))
      .map(({ textContent }) => textContent?.trim())
      .join('');
  const word = textOf((name) => !['RT', 'RP', '#comment'].includes(name));
  const reading = textOf((name) => name === 'RT');
  return word && reading ? { word, reading } : false;
}

/** A word with its reading printed above it. */
export const RubyNode = Node.create({
  name: 'ruby',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    word: { rendered: false },
    reading: { rendered: false },
  }),
  parseHTML: () => [{ tag: 'ruby', getAttrs: readRuby }],
  renderHTML: ({ node }) => [
    'ruby',
    node.attrs.word,
    ['rt', node.attrs.reading],
  ],
  renderText: ({ node }) => node.attrs.word,
});

/** A picture that was not uploaded to us doesn't match, so pasting drops it. */
function readPicture(
  image: HTMLElement | null,
  caption?: HTMLElement | null,
): BodyPicture | false {
  const pictureId = pictureIdAt(image?.getAttribute('src') ?? '');
  if (!pictureId) return false;
  return {
    pictureId,
    alt: image?.getAttribute('alt') ?? '',
    caption: caption?.textContent ?? '',
  };
}

export const PictureNode = Node.create<EditorSetup['pictureSource']>({
  name: 'picture',
  group: 'block',
  atom: true,
  draggable: true,
  addAttributes: () => ({
    pictureId: { rendered: false },
    alt: { rendered: false },
    caption: { rendered: false },
  }),
  parseHTML: () => [
    {
      tag: 'figure',
      getAttrs: (figure) =>
        readPicture(
          figure.querySelector('img'),
          figure.querySelector('figcaption'),
        ),
    },
    { tag: 'img', getAttrs: (image) => readPicture(image) },
  ],
  renderHTML: ({ node }) => {
    const { pictureId, alt, caption } = node.attrs as BodyPicture;
    const image = ['img', { src: bodyPicturePath(pictureId), alt }];
    return caption
      ? ['figure', image, ['figcaption', caption]]
      : ['figure', image];
  },
  // The stored address is relative; on screen it has to name the server.
  addNodeView() {
    return ({ node }) => {
      const { pictureId, alt, caption } = node.attrs as BodyPicture;
      const { origin, query } = this.options;
      const dom = document.createElement('figure');
      dom.append(
        Object.assign(document.createElement('img'), {
          src: origin + bodyPicturePath(pictureId) + query,
          alt,
        }),
        Object.assign(document.createElement('figcaption'), {
          textContent: caption,
        }),
      );
      return { dom };
    };
  },
});
