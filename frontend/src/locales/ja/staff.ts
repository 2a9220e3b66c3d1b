import type { staff as english } from '../en/staff';

export const staff: typeof english = {
  title: 'スタッフコンソール',
  signedInAs:
    '{{email}} でログイン中です。保存した内容はこのアドレスで記録されます。',
  menuGroups: {
    travellers: 'お客様対応',
    catalog: '商品管理',
    content: 'コンテンツ',
  },
  menu: {
    StaffBookings: { title: '予約', hint: '検索・登録・取消、旅程とチケット' },
    StaffInbox: { title: '受信箱', hint: 'お客様からのメッセージに返信' },
    StaffNotice: {
      title: 'お知らせ配信',
      hint: '予約・会員・出発日ごとに送信',
    },
    StaffRefunds: { title: '返金', hint: '滞っている返金と手動での返金' },
    StaffDelays: { title: '空港の遅延情報', hint: '米国発のフライトに表示' },
    StaffDeletions: { title: 'データ削除依頼', hint: '削除を希望している会員' },
    StaffProducts: { title: '商品', hint: 'パッケージ・ツアー、出発日と料金' },
    StaffLegs: { title: '列車・航空便', hint: '時刻と座席の在庫' },
    StaffAccommodations: {
      title: 'ホテル・旅館',
      hint: '宿泊プランと客室の在庫',
    },
    StaffDestinations: { title: '目的地', hint: '行き先と、それを含む地方' },
    StaffAreas: { title: '出発地', hint: '旅の出発エリア' },
    StaffArticles: { title: '記事', hint: '作成・予約公開・公開' },
    StaffCoupons: { title: 'クーポン', hint: '目的地で使える割引' },
  },
  list: {
    noMatch: '該当するものがありません',
    noMatchHint: '表記を確かめるか、短い言葉で検索してください。',
    more: 'さらに表示',
  },
  form: {
    inJapanese: '{{label}}（日本語）',
    savedBy: '最終更新：{{when}} {{who}}',
    removeRow: '{{title}}を削除',
    discardTitle: '変更を破棄しますか？',
    discardMessage: '入力した内容はまだ保存されていません。',
    discard: '破棄する',
    keepEditing: '編集を続ける',
    deleteTitle: '削除しますか？',
    deleteMessage: 'この操作は元に戻せません。',
    deleted: '削除しました',
    conflictTitle: '未保存：{{when}}に {{who}} が更新しました',
    conflictMessage:
      '最新の内容にあなたの変更を重ねて表示しています。確認のうえ、もう一度保存してください。',
    useTheirs: '自分の変更を破棄',
  },
  errors: {
    in_use: '予約やほかのデータで使われているため、削除できません。',
    already_exists:
      '同じ内容がたった今保存されました。一覧を確認してください。',
  },
  problems: {
    changed_by_other:
      'この項目は相手も変更しています。保存すると、あなたの入力内容になります。',
  },
};
