/** In Latin characters, of which a Japanese one takes two. */
export function textWidth(text: string): number {
  return text.replace(/[^ -~]/g, '  ').length;
}
