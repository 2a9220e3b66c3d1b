import type { noticeComposer as english } from '../en/notice-composer';

export const noticeComposer: typeof english = {
  composer: {
    title: 'お知らせを送る',
    history: '送信済みのお知らせ',
    new: 'お知らせを作成',
    search: '件名・本文',
    empty: '送信したお知らせはありません',
    emptyHint: '予約、会員、または同じ出発日の参加者全員に送信できます。',
    to: '送信先',
    audiences: {
      bookingNumber: '予約を指定',
      email: '会員を指定',
      departureId: '出発日の全員',
    },
    bookingNumber: '予約番号',
    email: '会員のメールアドレス',
    departure: '商品と出発日',
    noDepartures: '該当する、参加者のいる出発日はありません。',
    subject: '件名',
    body: '本文',
    bodyHint: '翻訳されず、入力したまま送信されます。',
    review: '人数を確認して送信',
    recipients_one: '会員{{count}}名',
    recipients_other: '会員{{count}}名',
    confirm: '{{recipients}}に送信しますか？',
    confirmHint:
      'アプリとメールで届きます（通知をオフにしている会員はアプリのみ）。送信後は取り消せません。',
    send: '送信',
    sent: '{{recipients}}に送信しました',
    sentTo: '送信先：{{audience}}',
    sentBy: '送信者：{{who}}（{{when}}）',
  },
};
