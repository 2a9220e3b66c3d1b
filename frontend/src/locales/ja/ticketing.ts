import type { ticketing as english } from '../en/ticketing';

export const ticketing: typeof english = {
  closed: {
    held: 'この予約はお支払い前です',
    cancelled: 'この予約は取消済みです',
  },
  tickets: {
    title: 'チケット',
    editItinerary: '旅程を編集',
    progress: '発券 {{issued}}/{{total}}',
    noLegs: '航空便・列車がありません',
    noLegsHint: '旅程に航空便か列車を追加すると、ここで発券できます。',
  },
  intake: {
    title: { flight: '搭乗券を取り込む', rail: '電子チケットを取り込む' },
    hint: {
      flight:
        '航空会社から届いたWalletファイル・PDF・スクリーンショット・写真を選ぶと、旅行者と便に自動で割り当てます。15MB・20ページまで。',
      rail: '鉄道会社からコードが届いている場合は、PDFや画像を選びます。駅で受け取るきっぷは、氏名の横の「入力」から登録します。',
    },
    file: 'ファイルを選ぶ',
    photo: '写真',
    paste: '貼り付け',
    read_one: 'バーコードを1件読み取りました',
    read_other: 'バーコードを{{count}}件読み取りました',
  },
  paste: {
    title: '文字列を貼り付け',
    text: 'バーコードの文字列',
    textHint:
      '届いたとおりに貼り付けてください。空白もそのまま使います。搭乗券は1行に1枚ずつ入力します。',
    format: 'バーコードの種類',
    formatHint: '航空会社と同じ種類を選んでください。',
    submit: 'バーコードを作成',
  },
  barcode: {
    picture: '{{format}}のバーコード',
    cropped: '{{format}}・切り抜き',
  },
  loose: {
    title: '割り当て先を選んでください',
    hint: '旅行者と区間を特定できませんでした。',
    notAPass: '氏名のないバーコード',
    notAPassHint: '標準の搭乗券形式ではありません。内容はそのまま使います。',
    traveller: '旅行者',
    leg: '便・列車',
    place: '割り当てる',
    drop: '使わない',
  },
  state: {
    none: '未発券',
    needsCheck: '要確認',
    ready: '発券待ち',
    readyAgain: '再発券待ち',
    issued: '発券済み',
    withheld: 'バーコード表示停止中',
  },
  slot: {
    enter: '入力',
    noTicketNumber:
      'チケット番号が未入力です。チェックイン機で読み取れないときに必要になる場合があります。',
    drop: '破棄',
    reissue: '再発券',
    withdraw: '取り消す',
  },
  mismatch: {
    title: 'バーコードとチケットの内容が異なります',
    differs: '{{fact}}：搭乗券は {{pass}}、予約は {{booking}}',
    changed: '{{fact}}：バーコードの登録後に {{booking}} へ変更されています',
    clashElsewhere:
      '{{fact}} {{value}} は、予約 {{bookingNumber}} の旅行者のチケットにもあります',
    clashTitle: 'ほかの旅行者と重複しています',
    clash: '{{fact}} {{value}} は、ほかの旅行者のチケットにもあります',
    withheld:
      'このバーコードはお客様に表示されていません。新しい搭乗券に差し替えるか、内容を確認してください。',
    willWithhold:
      '差し替えも確認もせずに発券すると、バーコードはお客様に表示されません。',
    confirm: '確認のうえ発券する',
  },
  conflict: {
    saved: '編集中に {{who}} が保存しました（{{when}}）',
    withdrawn: '編集中にこのチケットは取り消されました',
    keep: 'このままにする',
    apply: '自分の変更を加える',
  },
  desk: {
    title: '発券デスク',
    unissued_one: '未発券 1名',
    unissued_other: '未発券 {{count}}名',
    withheld_one: '表示停止 1名',
    withheld_other: '表示停止 {{count}}名',
    empty: '未発券のお客様はいません',
    emptyHint:
      '航空便・列車のチケットが必要なお客様を、出発の早い順に表示します。',
  },
  batch: {
    title: '搭乗券をまとめて取り込む',
    hint: 'Walletファイル・PDF・画像をいくつでも選べます。予約は自動で照合します。',
    dropHint: 'このページにドロップすることもできます。',
    choose: 'ファイルを選ぶ',
    chooseMore: 'ファイルを追加',
    reading: '読み取り中 {{done}}/{{total}} ファイル',
    issuing: '発券中 {{done}}/{{total}} 件',
    doubtful_one: '要確認 1枚',
    doubtful_other: '要確認 {{count}}枚',
    ready_one: '発券できる予約 1件',
    ready_other: '発券できる予約 {{count}}件',
    leftOut_one: '発券済み、または使わない搭乗券が1枚あります。',
    leftOut_other: '発券済み、または使わない搭乗券が{{count}}枚あります。',
    questions: {
      noBooking: 'この区間・日付の前後に、この氏名の予約はありません。',
      differs: '完全に一致する予約がありません。',
      namesakes: 'この便に同じ氏名の旅行者が複数います。',
      twoPasses:
        '同じ旅行者・便の搭乗券が2枚あります。使わない方を外してください。',
      otherHolder:
        '座席またはチケット番号が、別の予約の旅行者と重複しています。',
      sameSeat: 'この便の同じ座席の搭乗券がほかにもあります。',
      replaces: '発券済みの搭乗券を差し替えます。',
    },
    differs: {
      name: '氏名が異なります',
      flight: '便が異なります',
      date: '日付が異なります',
    },
    heldIn: '{{fact}}が予約 {{bookingNumber}} と重複',
    hasTicket: '発券済み：{{facts}}',
    dismiss: '閉じる',
    finish: '一覧に戻る',
  },
  fields: {
    name: '氏名',
    flight: '便・列車',
    date: '日付',
    gate: '搭乗口',
    boardingTime: '搭乗開始',
    boardingGroup: 'グループ',
    deadlineMinutes: '手続きの締切（出発の何分前）',
    ticketNumber: 'チケット番号',
    reservationNumber: '予約番号（PNR等）',
    airlineCode: '航空会社コード',
    car: '号車',
    seat: '座席',
    collection: '受け取り方法',
    checkInUrl: 'オンラインチェックインのURL',
  },
  sheet: {
    addBarcode: 'バーコードを添付',
    replaceBarcode: '差し替え',
    deadlineHint:
      'チェックインや保安検査の締切です。この予約で同じ便に乗る全員に表示されます。',
    checkInUrlHint: '空欄の場合は、便に登録されたURLを使います。',
    done: '発券リストに追加',
  },
  issue: {
    submit_one: '1枚を発券',
    submit_other: '{{count}}枚を発券',
    hint: 'お客様にお知らせとメールが届きます。',
    unchecked_one: '確認が必要なチケットが1枚あります。',
    unchecked_other: '確認が必要なチケットが{{count}}枚あります。',
    done_one: '1枚を発券しました',
    done_other: '{{count}}枚を発券しました',
  },
  withdraw: {
    title: '{{name}} 様のチケットを取り消しますか？',
    message: 'お客様に通知され、次回の接続時に端末から削除されます。',
    done: 'チケットを取り消しました',
  },
  itinerary: {
    title: '旅程',
    hint: '時刻は現地時間で入力します。保存すると時刻順に並び、お客様にお知らせを1通送ります。',
    addItem: '予定を追加',
    newItem: '新しい予定',
    removeItem: 'この予定を削除',
    tickets_one: '発券1枚',
    tickets_other: '発券{{count}}枚',
    ticketedHint:
      '便・列車・日付を変更すると、差し替えか確認をするまでバーコードは表示されません。削除するには、先にチケットを取り消します。',
  },
  item: {
    kind: '種類',
    title: 'タイトル',
    detail: '詳細',
    startDate: '開始日',
    startTime: '開始時刻',
    startZone: '開始のタイムゾーン',
    endDate: '終了日',
    endTime: '終了時刻',
    endZone: '終了のタイムゾーン',
    zoneHint: '空欄の場合は空港コードから決まります。',
    serviceNumber: '便名・列車名',
    fromName: '出発地',
    toName: '到着地',
    airportIata: '出発空港コード',
    arrivalIata: '到着空港コード',
    carrierCode: '航空会社コード',
    terminal: 'ターミナル',
    checkInUrl: 'オンラインチェックインのURL',
    accommodationId: '宿泊施設',
  },
  contacts: {
    title: '現地連絡先',
    hint: 'お客様は旅行の画面から電話をかけられます。オフラインでも表示されます。',
    row: '連絡先 {{position}}',
    add: '連絡先を追加',
    label: '名称',
    phone: '電話番号',
    hours: '受付時間',
  },
  delays: {
    title: '空港の遅延情報',
    add: '空港を追加',
    airport: '空港コード',
    airportHint: 'HNL、JFKなど米国の空港',
    status: '出発便の状況',
    statuses: {
      on_time: '平常',
      delayed: '遅延',
      ground_stop: '出発見合わせ',
      closed: '閉鎖',
    },
    minutes: '遅れの目安（分・任意）',
    lifetime: '保存してから6時間、24時間以内に出発するお客様に表示されます。',
    updated: '{{when}} 更新',
    now: '{{airport}} の現在の状況',
    stale: '期限切れ・非表示',
    empty: '登録された空港はありません',
    emptyHint:
      '米国の空港を追加すると、その空港から出発するお客様の旅程に状況が表示されます。',
  },
  errors: {
    too_large:
      'ファイルが15MBを超えています。スクリーンショットか、搭乗券のページだけを選んでください。',
    no_barcode_found:
      'バーコードを読み取れませんでした。航空会社のPDFか、コード全体が鮮明に写った画像を選んでください。',
    file_unsupported:
      'ファイルが壊れているか、対応していない形式です。Walletファイル・PDF・PNG・JPEGを選んでください。',
    pdf_locked:
      'このPDFにはパスワードが設定されています。開いてからスクリーンショットを撮ってください。',
    too_many_pixels:
      '画像が5,000万画素を超えています。バーコードの部分を切り抜いてください。',
    too_many_pages:
      'PDFが20ページを超えています。搭乗券のページだけを選んでください。',
    too_many_codes:
      'バーコードが80件を超えています。この予約の分だけを選んでください。',
    reading_too_slow:
      '読み取りに時間がかかりすぎました。搭乗券のページだけを選んでください。',
    barcodes_busy: '読み取りが混み合っています。少し待ってからお試しください。',
    pass_mismatch:
      '予約が変更されたため、搭乗券と内容が異なります。該当のチケットを確認してください。',
    trip_not_confirmed:
      '旅程とチケットを変更できるのは、確定済みの予約だけです。',
    item_has_tickets:
      '発券済みの便・列車は、削除や種類の変更ができません。先にチケットを取り消してください。',
    edit_conflict:
      '画面を開いた後にチケットが変更されたため、保存していません。該当のチケットを確認してください。',
    ticket_clash:
      '座席またはチケット番号がほかの旅行者と重複しています。該当のチケットを確認してください。',
    wallet_without_barcode:
      'このWalletパスにはバーコードがありません。チェックインが完了しているか、航空会社にご確認ください。',
    wallet_voided:
      'このWalletパスは航空会社が無効にしています。新しいパスを選んでください。',
    wallet_too_large:
      'このWalletファイルは大きすぎます。搭乗券のスクリーンショットを選んでください。',
    payload_too_long: 'パスの内容がバーコードに収まりません。',
    not_a_pass:
      '氏名のないコードが含まれています。予約ごとのチケット画面から取り込んでください。',
    delay_changed:
      '画面を開いた後に状況が更新されました。もう一度保存すると上書きします。',
  },
  problems: {
    airport_code: 'HNDのように英字3文字で入力してください。',
    airline_code: 'NHのように航空会社コードを入力してください。',
    unknown_airport:
      '空港が見つかりません。コードを確認するか、タイムゾーンを入力してください。',
    not_us_airport: 'HNLのように米国の空港コードを入力してください。',
    ends_before_start:
      '終了が開始より前になっています。終了日を確認してください。',
    far_from_departure: '出発日から120日以上離れています。',
    overseas_only: '現地連絡先は海外旅行にのみ登録できます。',
    ticket_reference: '英数字とハイフン30文字以内で入力してください。',
    ticket_or_reservation: 'チケット番号か予約番号を入力してください。',
    ticket_repeated: '同じ区間に同じ旅行者が重複しています。',
    ticket_clash: 'ほかの旅行者と重複しています。',
    barcode_gone:
      '読み取りから1日以上経過しました。もう一度取り込んでください。',
    pass_mismatch: '搭乗券と予約の内容が異なります。',
    payload_too_long: 'この種類のバーコードには長すぎます。',
  },
};
