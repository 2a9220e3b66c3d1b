import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'メッセージ',
  staffHours: '対応時間 {{opens}}〜{{closes}}（日本時間）',
  tripTo: '{{place}}旅行',
  today: '今日',
  you: 'あなた',
  cancelled: '取消済み',
  unread: '未読',
  unreadCount: '未読{{unread}}件',
  unsent_one: '未送信のメッセージが1件あります。ログアウトすると削除されます。',
  unsent_other:
    '未送信のメッセージが{{count}}件あります。ログアウトすると削除されます。',
  preview: '{{label}}：{{text}}',
  states: {
    pending: '送信待ち',
    failed: '送信失敗',
    sent: '送信済み',
    read: '既読',
  },
  list: {
    signIn: 'ログインしてスタッフに相談',
    start: 'お気軽にご相談ください',
    empty: 'メッセージはまだありません',
    emptyHint: 'ご予約後は、旅行ごとにスタッフとメッセージでやり取りできます。',
    findTrip: '旅を探す',
    agent: 'お客様のメッセージは受信箱へ',
    agentHint: 'ここにはご自身の旅行のやり取りが表示されます。',
    openInbox: '受信箱を開く',
  },
  thread: {
    field: 'メッセージ本文',
    placeholder: 'メッセージを入力',
    send: '送信',
    openTrip: '旅行の詳細を見る',
    empty: 'メッセージはまだありません',
    emptyHint:
      '列車やお部屋、お食事、ご予定の変更などをご相談ください。時間外も送信できます。',
    offline: 'オフラインです。接続後に送信します。',
    writeNow: 'オフラインでも入力できます',
    historyLater: 'これまでのやり取りは接続後に表示します。',
    signInToSend: '再度ログインすると、送信待ちのメッセージを送信します。',
    notStored:
      '端末に保存できませんでした。空き容量を確保して、もう一度送信してください。',
    discard: '未送信のメッセージを削除しますか？',
  },
  permission: {
    offer:
      'スタッフからの返信や旅程の変更、ご出発前のご案内を通知でお届けします。',
    turnOn: '通知をオンにする',
    openSettings: '設定を開く',
    refused:
      '通知がオフになっています。受け取るには、端末の設定でオンにしてください。',
  },
  notices: {
    title: 'お知らせ',
    markAllRead: 'すべて既読',
    empty: 'お知らせはまだありません',
    emptyHint:
      '予約の確定、返信、旅程の変更、ご出発前のご案内がここに届きます。',
  },
  inbox: {
    title: '受信箱',
    search: '予約番号・メール・氏名',
    empty: 'メッセージはまだありません',
    emptyHint: '会員からのメッセージが届くと、ここに表示されます。',
    agency: '当社',
    waiting: '未返信（{{time}}から）',
    close: '返信不要にする',
    openBooking: '予約を開く',
    startHint:
      '送信すると会員に通知され、5分間未読の場合はメールでも届きます。',
  },
  errors: {
    earlier_notice_sent:
      '変更前の内容がすでに送信されています。「送信済みのお知らせ」を確認し、必要な場合のみ再度送信してください。',
    audience_changed:
      '対象の人数が変わりました。確認して、もう一度送信してください。',
    thread_moved: '新しいメッセージが届きました。先にご確認ください。',
  },
  problems: {
    booking_number: '8文字の予約番号を入力してください。',
    no_recipient: '該当する会員がいません。入力内容をご確認ください。',
    one_audience: '送信先は1つだけ選んでください。',
  },
};
