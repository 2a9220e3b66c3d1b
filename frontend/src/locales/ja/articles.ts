import type { articles as english } from '../en/articles';

export const articles: typeof english = {
  title: '読みもの',
  latest: '次の旅のヒント',
  seeAll: 'すべての記事を見る',
  about: '旅の前に読みたい記事',
  searchLabel: '記事を検索',
  searchPlaceholder: '温泉、京都、onsen など',
  filterLabel: '目的地で絞り込む',
  allPlaces: 'すべて',
  noMatches: '該当する記事がありません',
  noMatchesHint: 'キーワードを減らすか、目的地を変えてお試しください。',
  clearFilters: 'すべての記事を見る',
  none: '記事はまだありません',
  noneHint: '言語を切り替えるか、まずは行き先を探してみませんか。',
  findTrip: '旅を探す',
  savedHere: 'この端末に保存した記事',
  savedHereHint: '一度開いた記事は、オフラインでも読めます。',
  savedCopy: 'オフラインです。保存した記事を表示しています。',
  readingTime: '約{{minutes}}分で読めます',
  readingTimeShort: '約{{minutes}}分',
  findTripsTo: '旅を探す：{{place}}',
  trips: 'この記事の旅へ',
  related: 'あわせて読みたい',
  linkCopied: 'リンクをコピーしました',
  cannotOpenLink: 'このリンクを開けるアプリがありません。',
  leavingFrom: '{{place}}発',
  unsent_one:
    '未送信の変更がある記事が1件あります。ログアウトすると、その変更は削除されます。',
  unsent_other:
    '未送信の変更がある記事が{{count}}件あります。ログアウトすると、その変更は削除されます。',
  languages: { en: '英語', ja: '日本語' },
  inLanguage: { en: '英語の記事', ja: '日本語の記事' },
  onlyIn: {
    en: '日本語の記事は見つかりませんでした。英語の記事を表示しています。',
    ja: '英語の記事は見つかりませんでした。日本語の記事を表示しています。',
  },
  readInThis: '日本語で読む',
  errors: {
    changed_meanwhile:
      'ほかの編集者がこの記事を変更したため、実行しませんでした。内容を確認して、もう一度お試しください。',
    not_scheduled:
      'この記事は公開予約中ではなくなったため、日時は変更していません。',
    not_published: 'トップ記事にできるのは、公開中の記事だけです。',
    picture_heic:
      'HEIC形式の写真はアップロードできません。JPEGで保存してからお試しください。',
    picture_format: 'JPEG・PNG・WebPの写真を選んでください。',
    picture_unreadable: '写真が壊れているか、大きすぎて読み込めません。',
    picture_too_large:
      '写真が15 MBを超えています。小さいものを選んでください。',
  },
  problems: {
    body_too_large: '本文が500 KBを超えています。記事を分けてください。',
    too_many_chips: '1つの記事に入れられる目的地は{{limit}}か所までです。',
    too_many_pictures: '1つの記事に入れられる写真は{{limit}}枚までです。',
    link_address:
      'https://example.com のようなURLか、03-1234-5678 のような電話番号を入力してください。',
  },
};
