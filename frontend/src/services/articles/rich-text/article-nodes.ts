import { Node } from '@tiptap/core';
import { bodyPicturePath, pictureIdAt } from '@travel-booking/contract';

import type { BodyChip, BodyPicture, EditorSetup } from './editor-protocol';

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
