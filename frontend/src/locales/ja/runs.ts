import type { runs as english } from '../en/runs';

export const runs: typeof english = {
  link: '日付別の乗客名簿',
  openRun: '乗客名簿',
  dates: {
    pick: '日付を指定して開く',
    open: '開く',
    booked: '予約のある日',
    none: '本日以降の予約はありません。',
    behind: '旧時刻のまま：{{count}}件',
  },
  bookings_one: '予約{{count}}件',
  bookings_other: '予約{{count}}件',
  people_one: '{{count}}名',
  people_other: '{{count}}名',
  status: {
    cancelled: '運休・欠航',
    stopped: '販売停止中',
    not_running: '運行日ではありません',
    retimed: '時刻変更',
  },
  timetable: '所定の時刻：{{times}}',
  passengers: '乗客',
  nobody: 'この日の予約はありません。',
  undecided: 'お手続き前のお客様',
  undecidedCount: '{{total}}件中{{count}}件がお手続き前です',
  undecidedHint:
    '別の列車・便への変更（無料）か、全額返金を選べます。予約を開くと代理でお手続きできます。',
  allChosen: 'すべてのお客様のお手続きが済みました。',
  underWay: '予約へ反映しています。この画面を閉じても処理は続きます。',
  showAll: '{{count}}件すべて表示',
  oldTimes: '旧時刻のまま',
  notTicketed: '未発券',
  seat: '{{car}}号車 {{seat}}',
  twins: '同じ列車・便の別設定',
  history: '対応履歴',
  done: {
    retimed: '時刻を変更：{{summary}}',
    cancelled: '運休・欠航を登録',
    reinstated: '運休・欠航を解除',
    message: '一斉連絡：{{summary}}',
  },
  reach_one: '対象の予約は{{count}}件です。',
  reach_other: '対象の予約は{{count}}件です。',
  write: {
    action: '一斉連絡',
    effect: 'お支払い済みの会員に、お知らせとメールを1通ずつ送ります。',
    title: '件名',
    body: '本文',
    submit: '送信',
    done: '送信しました',
  },
  retime: {
    action: '時刻を変更',
    effect:
      '各旅程を更新し、変更前後の時刻をお客様にお知らせします。チケットはそのまま使えます。',
    leaves: '{{place}} 発',
    arrives: '{{place}} 着',
    muchLonger:
      '所要時間が通常より大幅に長くなります。時刻を見直すか、到着日を選んで確定してください。',
    submit: '変更してお知らせする',
    done: '時刻を変更しました',
  },
  cancel: {
    action: '運休・欠航にする',
    effect:
      '販売を止め、仮押さえを解除します。お客様には、別の列車・便への変更（無料）か全額返金を選べることをお知らせします。',
    submit: '登録してお知らせする',
    done: '運休・欠航を登録しました',
  },
  reinstate: {
    action: '運休・欠航を解除',
    effect:
      '販売を再開し、お手続き前のお客様に運行をお知らせします。済んだ変更や返金はそのままです。',
    submit: '解除してお知らせする',
    done: '運休・欠航を解除しました',
  },
  sold: {
    count_one: '販売済みの旅行{{count}}件がこの列車・便を利用します。',
    count_other: '販売済みの旅行{{count}}件がこの列車・便を利用します。',
    willAsk: '時刻を変えた場合は、保存後に反映できます。',
    behind_one: '販売済みの旅行{{count}}件が旧時刻のままです。',
    behind_other: '販売済みの旅行{{count}}件が旧時刻のままです。',
    action: '販売済みの旅行に反映',
    from: '反映を始める日',
    earlier: 'この日より前の旅行の時刻は変わりません。',
  },
  editor: {
    longOnPurpose: 'この所要時間で間違いありません',
    sameZone: '開始と同じ',
    outsideBlocks:
      '変更後の日程は仕入枠に空きがないため、座席と客室は元の日程の枠に計上されたままです。交通機関と宿泊施設に個別に手配してください。',
  },
  errors: {
    edit_conflict:
      'ほかの担当者がこの日の運行を変更したため、処理していません。閉じて内容をご確認ください。',
    trip_moved:
      '日程を変更したご旅行のため、列車・便の変更は担当者が旅程の編集で承ります。メッセージでご連絡ください。',
    run_over: '過ぎた日付は変更できません。',
    run_cancelled: 'この日は運休・欠航です。先に解除してください。',
    nobody_on_run: 'お支払い済みの予約がないため、送信していません。',
  },
  problems: {
    another_service: '同じ列車・便ではなくなりました。',
    strange_length:
      '所要時間が{{limit}}時間になります。日付とタイムゾーンを見直すか、下で確認してください。',
  },
};
