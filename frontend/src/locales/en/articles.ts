export const articles = {
  title: 'Articles',
  latest: 'Stories for your next trip',
  seeAll: 'See all articles',
  about: 'Read before you go',
  searchLabel: 'Search articles',
  searchPlaceholder: 'Search: onsen, Kyoto, 温泉…',
  filterLabel: 'Filter by destination',
  allPlaces: 'All',
  noMatches: 'No articles match',
  noMatchesHint: 'Try fewer words or another destination.',
  clearFilters: 'Show all articles',
  none: 'No articles yet',
  noneHint:
    'There may be some in the other language. Or see where you could go.',
  findTrip: 'Find a trip',
  savedHere: 'Saved on this device',
  savedHereHint: 'Articles that you have opened stay readable offline.',
  savedCopy: 'You’re offline. This is your saved copy.',
  readingTime: '{{minutes}} min read',
  readingTimeShort: '{{minutes}} min',
  findTripsTo: 'Find trips: {{place}}',
  trips: 'Trips from this article',
  related: 'Keep reading',
  linkCopied: 'Link copied',
  cannotOpenLink: 'No app on this device can open that link.',
  leavingFrom: 'From {{place}}',
  unsent_one:
    'An article has changes that are only on this device. Signing out deletes them.',
  unsent_other:
    '{{count}} articles have changes that are only on this device. Signing out deletes them.',
  languages: { en: 'English', ja: 'Japanese' },
  inLanguage: { en: 'In English', ja: 'In Japanese' },
  onlyIn: {
    en: 'Nothing in Japanese matches. These are in English.',
    ja: 'Nothing in English matches. These are in Japanese.',
  },
  readInThis: 'Read in English',
  errors: {
    changed_meanwhile:
      'Nothing was done, because someone has just changed this article. Look it over, then try again.',
    not_scheduled:
      'The time was not changed, because the article is no longer scheduled.',
    not_published: 'Only a published article can be the lead story.',
    picture_heic:
      'HEIC pictures can’t be uploaded. Save it as JPEG and try again.',
    picture_format: 'Choose a JPEG, PNG or WebP picture.',
    picture_unreadable: 'That picture is damaged or too large to read.',
    picture_too_large: 'That picture is over 15 MB. Choose a smaller one.',
  },
  problems: {
    body_too_large: 'The text is over 500 KB. Split it into two articles.',
    too_many_chips: 'An article can link to {{limit}} destinations at most.',
    too_many_pictures: 'An article can hold {{limit}} pictures at most.',
    link_address:
      'Enter an address such as https://example.com, or a number such as 03-1234-5678.',
  },
};
