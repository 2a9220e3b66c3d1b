export interface FoundAddress {
  index: number;
  length: number;
  /** With the punctuation after it, which more typing could make part of it. */
  reach: number;
  href: string;
}

/** ASCII only: Japanese puts no space after an address, so the first other character ends it. */
const ADDRESS =
  /(?:https?:\/\/|\bwww\.)[\w-][\w\-.~:/?#[\]@!$&'()*+,;=%]*|(?<email>\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)*\.[a-z]{2,})/gi;
const OPENERS: Record<string, string> = { ')': '(', ']': '[' };

function withoutPunctuation(address: string): string {
  const count = (text: string, mark: string): number => text.split(mark).length;
  let kept = address;
  for (;;) {
    const last = kept.slice(-1);
    const belongsToSentence = OPENERS[last]
      ? count(kept, last) > count(kept, OPENERS[last])
      : /[.,;:!?'([]/.test(last);
    if (!belongsToSentence) return kept;
    kept = kept.slice(0, -1);
  }
}

/** The web and e-mail addresses in running text, in order. */
export function findAddresses(text: string): FoundAddress[] {
  return [...text.matchAll(ADDRESS)].map((match) => {
    const address = withoutPunctuation(match[0]);
    const bareWeb = /^www\./i.test(address) ? 'https://' : '';
    return {
      index: match.index,
      length: address.length,
      reach: match[0].length,
      href: (match.groups?.email ? 'mailto:' : bareWeb) + address,
    };
  });
}

/** Where a text leads, if it is an address and nothing more. */
export function wholeAddress(text: string): string | undefined {
  return findAddresses(text).find(({ length }) => length === text.length)?.href;
}
