import type { terms as english } from '../en/terms';

export const terms: typeof english = {
  statement: '取引条件説明書面',
  contractTitle: '取引条件説明書面 兼 契約書面',
  finalItinerary: '最終旅程表',
  rowHint: '最終旅程表とあわせて印刷できます',
  draftHint:
    '事前にお読みください。書面はアプリでお渡しし、ご旅行の画面からいつでも印刷・保存できます。',
  version: '書面番号 {{version}}',
  edition: '第{{number}}版（書面番号 {{version}}）',
  madeOn: '契約日 {{when}}',
  changedOn: '変更日 {{when}}',
  agreedOn: 'アプリでの同意 {{when}}',
  printedOn: '{{when}}現在。以下の時刻は現地時間です。',
  cancelled: '取消済み',
  none: 'このご予約には書面が保存されていません。取消料は次のとおりです。その他の条件はメッセージでお問い合わせください。',
  consent: {
    pay: 'お支払いにより、画面下部の取引条件説明書面に同意したことになります。',
    confirm: '確定により、画面下部の取引条件説明書面に同意したことになります。',
  },
  errors: {
    terms_changed:
      '取引条件説明書面の内容が変わりました。新しい内容をご確認のうえ、もう一度お進みください。',
  },
  missed: {
    title: 'この時刻では、次の予定に間に合いません',
    hint: 'ご利用にならなくても旅行代金は変わりません。ご希望の場合は、別の列車・便をお選びください。',
  },
};
