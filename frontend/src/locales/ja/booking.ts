import type { booking as english } from '../en/booking';

export const booking: typeof english = {
  title: 'ご予約',
  offline: 'オフラインです。ご予約には接続が必要です。',
  holding: '仮押さえしています…',
  unavailable: 'この日程はご予約いただけません',
  otherDates: 'ほかの日程を見る',
  sentenceGap: '',
  choiceGone: 'お選びの便またはお部屋の空きがなくなりました',
  choiceGoneHint:
    'まだ仮押さえはしていません。同じ日程のほかの便やお部屋をお選びください。',
  chooseAgain: '選び直す',
  listGap: '、',
  stepOf: 'ステップ {{step}} / {{steps}}',
  steps: {
    names: 'ご旅行者',
    contact: 'ご連絡先',
    options: 'プラン内容',
    payment: '確認・お支払い',
  },
  hold: {
    held: '仮押さえ中',
    ending: 'まもなく期限です',
    left: '残り {{time}}',
  },
  resume: { action: '予約を続ける', release: '仮押さえを解除' },
  leave: {
    button: '予約をやめる',
    title: '予約をやめますか？',
    message: '仮押さえを解除します。解除後は満席・満室になる場合があります。',
    paymentOpen:
      '仮押さえを解除します。お支払い直後で確認が済んでいない場合、予約は成立せず、お支払いは返金されます。',
    release: '解除してやめる',
    stay: '予約を続ける',
  },
  names: {
    intro: {
      domestic:
        'お名前はローマ字でご入力ください。ご入力のつづりでチケットを発行します。',
      overseas:
        'お名前はパスポートと同じローマ字でご入力ください。1文字でも異なると搭乗できない場合があります。',
    },
    adult: '大人 {{number}}人目',
    child: '子ども {{number}}人目',
    infant: '幼児 {{number}}人目',
    infantHint:
      '出発日に{{age}}歳未満のお子さま。座席・寝具・お食事なしで無料です。',
    family: '姓（ローマ字）',
    given: '名（ローマ字）',
    familyExample: '例：SATO',
    givenExample: '例：HANA',
    sameFamily: '同じ姓（{{name}}）を使う',
    onTicket: 'チケットの表記：{{name}}',
    oneName: '姓名の区別がない方は「姓」のみ入力',
    birthDate: '生年月日',
    birthDateExample: '例：19900423',
    birthDateHint: '西暦の年月日を8桁でご入力ください。',
    born: '{{date}}・出発日時点で{{age}}歳',
    refused: {
      child_too_old: '{{name}}様は大人料金です',
      adult_too_young: '{{name}}様は子ども料金です',
      infant_too_old: '{{name}}様にはお席が必要です',
      infant_too_oldHint:
        '生年月日をご確認ください。正しい場合はこの予約をやめ、子どもの人数を増やして検索し直してください。',
      same_person: '{{name}}様が重複しています',
      same_personHint: 'お一人ずつ別の方をご入力ください。',
    },
    needsAdult:
      'ご予約には大人が1名以上必要です。生年月日をご確認いただくか、大人の方をご入力ください。',
    price: {
      adult:
        '大人料金は{{price}}（{{difference}}）です。仮押さえはそのまま続きます。',
      child:
        '子ども料金は{{price}}（{{difference}}）です。仮押さえはそのまま続きます。',
    },
    bookAs: { adult: '大人料金に変更する', child: '子ども料金に変更する' },
  },
  contact: {
    question: 'ご連絡先をご入力ください',
    email: 'メールアドレス',
    emailHint: '予約確認メールをお送りします。',
    phone: '電話番号',
    phoneHint: 'ご旅行中もつながる番号をご入力ください。',
  },
  options: {
    intro: '差額は全員分の合計です。',
    outbound: '行き',
    return: '帰り',
    legs: { rail: '列車', flight: 'フライト' },
    room: 'お部屋',
    holding: '確保しています…',
    nights_one: '{{count}}泊',
    nights_other: '{{count}}泊',
    soldOut: '空きなし',
    notEnough: '人数分の空きがありません',
    rooms_one: '定員{{sleeps}}名 × {{count}}室',
    rooms_other: '定員{{sleeps}}名 × {{count}}室',
    wishes: 'ご要望',
    wishesHint: 'ご希望に添えない場合もございます（任意）。',
    seatPreference: '座席のご希望',
    requestToInn: '宿へのご要望',
    request: 'その他のご要望',
    requestExample: '例：アレルギー、階段の介助など',
    review: '確認へ進む',
  },
  rooms: {
    who: '部屋割り',
    count: '部屋数',
    sleeps: '1室あたり{{sleeps}}名まで',
    numbered: '{{number}}室目',
    guests: '{{number}}室目：{{guests}}',
    guestsOfOne: '1室：{{guests}}',
    guest: {
      adult: '{{name}}',
      child: '{{name}}（子ども）',
      infant: '{{name}}（幼児）',
    },
    use: 'この部屋割りにする',
  },
  requests: {
    arrivalTime: '宿への到着予定',
    undecided: '未定',
    arriving: '{{time}}ごろ到着予定',
    seat: '座席のご希望：{{seat}}',
    until: '{{date}}まで変更できます。',
    edit: 'ご要望を変更',
    saved: 'ご要望を保存しました',
  },
  delivery: {
    by: '{{date}}までに',
    beforeLeaving: 'ご出発までに',
    app: 'チケットは{{when}}このアプリにお届けします。',
    post: 'チケットは{{when}}郵送でお届けします。',
    store: 'チケットは{{when}}ご用意します。店舗でお受け取りください。',
    station:
      'チケットは{{when}}ご用意します。駅または空港でお受け取りください。',
  },
  history: {
    title: '変更履歴',
    change: '予約内容の変更',
    correction: '登録内容の訂正',
    waiver: '取消料の免除',
    byAgent: 'スタッフが対応',
    fee: '取消料',
  },
  seats: {
    none: '指定なし',
    window: '窓側',
    aisle: '通路側',
    together: '並び席',
  },
  price: {
    title: '料金の内訳',
    total: '合計',
    paid: 'お支払い額',
    showDetails: '合計{{total}}。料金の内訳を表示',
    adults: '大人 {{price}} × {{people}}名',
    children: '子ども {{price}} × {{people}}名',
    infants: '幼児 × {{people}}名',
    adjustment: '追加時の料金との差額',
    extras: '大人1名の料金に含まれる差額：{{extras}}',
    fees: '変更に伴う取消料（合計とは別）',
  },
  review: {
    change: '変更',
    changeStep: '{{step}}を変更',
    born: '{{date}}生まれ',
    noRequest: 'ご要望なし',
    terms: '取消料',
  },
  payment: {
    pay: 'お支払いへ',
    secure:
      'お支払いは安全な決済ページで行われ、カード番号が当社に伝わることはありません。お支払いをもって取消条件に同意いただいたものとします。',
    declined: 'お支払いが承認されませんでした',
    declinedHint:
      'ご請求は発生しておらず、仮押さえも続いています。もう一度お試しいただくか、別のカードをご利用ください。',
    unfinished: 'お支払いが完了していません',
    unfinishedHint:
      'お支払い直後の場合は自動で更新されます。まだの場合はお支払いへお進みください。二重に請求されることはありません。',
    checking: 'お支払いを確認しています',
    checkingHint:
      'お支払いの結果が届く前に仮押さえが終了しました。ご請求があり予約を確定できない場合は、全額を返金します。この画面は自動で更新されますので、予約し直さずにお待ちください。',
  },
  ended: {
    expired: '仮押さえの期限が切れました',
    released: '仮押さえは解除されています',
    unconfirmed: 'ご予約を確定できませんでした',
    notBooked: 'ご予約は完了していません。',
    notCharged: 'ご請求は発生していません。',
    returned: 'お支払いは全額返金します。',
    kept: 'ご入力内容は残っていますので、続きから進められます。',
    holdAgain: 'もう一度仮押さえする',
    alreadyBooked: 'この内容はすでにご予約済みです。',
  },
  news: {
    changed: '内容に変更があります',
    dearer: '料金が上がりました',
    cheaper: '料金が下がりました',
    lost: {
      outboundLegId:
        'お選びの行きの便に空きがないため、別の便を仮押さえしました。',
      returnLegId:
        'お選びの帰りの便に空きがないため、別の便を仮押さえしました。',
      roomPlanId:
        'お選びのお部屋に空きがないため、別のお部屋を仮押さえしました。',
    },
    newTotal: '合計は{{earlier}}から{{total}}に変わりました。',
  },
  done: {
    title: '予約完了',
    heading: 'ご予約が完了しました',
    mailed: '旅程をご用意しました。確認メールを {{email}} にお送りします。',
    ready: '旅程をご用意しました。',
    number: '予約番号',
    copyNumber: '予約番号をコピー',
    viewTrip: '旅程を見る',
  },
  actions: { calendar: 'カレンダーに追加', bookAgain: '同じ内容で予約する' },
  calendar: {
    intro: '追加する予定を選んでください。保存の前に内容を確認できます。',
    refused:
      '「設定」でカレンダーへのアクセスを許可してから、もう一度お試しください。',
  },
  receipt: {
    title: '領収書',
    addressee: '宛名（任意）',
    addresseeHint: '空欄の場合は、会員のお名前で発行します。',
    share: '保存・共有',
    print: '印刷',
  },
  correction: {
    title: 'お名前の訂正',
    intro:
      'チケットの発行前であれば、つづりを訂正できます。発行後はメッセージでご相談ください。',
    issued: 'チケット発行済み',
    saved: 'お名前を訂正しました',
  },
  change: {
    title: '予約の変更',
    row: '便・お部屋・人数の変更',
    intro:
      '確定の前に料金をご確認いただけます。追加分は本日の料金となり、減額分には本日の取消料がかかります。出発日の変更は、取消のうえ改めてご予約ください。',
    underWay:
      '旅行開始後は、帰りの便のみ変更できます。そのほかはメッセージでご相談ください。',
    locked: {
      ticketed: '発券済みです。変更はメッセージでご相談ください。',
      departed: 'この便は出発済みです。',
    },
    new: '変更後',
    remove: '外す',
    keep: '元に戻す',
    leaves: '参加を取りやめます',
    joins: '新たに参加します',
    add: '旅行者を追加',
    addThis: 'この方を追加する',
    needsSeat: '座席・寝具・お食事が必要（子ども料金）',
    review: '料金を確認する',
    waiting: '確定していない変更のお見積もりがあります。',
    overtaken:
      'ご予約内容がほかの操作で更新されました。最新の内容をご確認のうえ、もう一度お選びください。',
    openWaiting: '内容を見る',
    reviewTitle: '変更内容の確認',
    before: '現在',
    after: '変更後',
    voided_one: '確定すると、チケット{{count}}枚が無効になります。',
    voided_other: '確定すると、チケット{{count}}枚が無効になります。',
    newTotal: '変更後の合計',
    feeAt: '取消料（減額分の{{percent}}%）',
    alreadyPaid: 'お支払い済みの旅行代金',
    outcome: {
      due: '追加のお支払い',
      returned: 'ご返金額',
      even: '追加のお支払い',
    },
    settled: {
      due: {
        gateway: 'お支払いが済むまで、ご予約は変更されません。',
        byHand: '差額はスタッフが直接お受け取りします。',
      },
      returned: {
        gateway: 'お支払いと同じ方法で返金します。',
        byHand: '差額はスタッフが直接返金します。',
      },
    },
    confirm: {
      due: '{{amount}}を支払って変更',
      byHand: '{{amount}}を受領済みにして変更',
      returned: '変更を確定（{{amount}}返金）',
      even: '変更を確定する',
    },
    priceAgain: '料金を確認し直す',
    decline: '変更しない',
    declinedHint:
      'ご請求は発生しておらず、ご予約は元のままです。もう一度お試しいただくか、別のカードをご利用ください。',
    checking:
      'お支払いの結果が届く前に変更の期限が過ぎました。ご請求があり変更できない場合は返金します。いずれの場合もご予約は有効です。',
    waiveAmount: '免除する取消料（円）',
    waive: '免除して再計算',
    done: 'ご予約を変更しました',
    doneHint: '旅程を更新しました。',
  },
  run: {
    cancelled: {
      rail: 'ご予約の列車が運休になりました',
      flight: 'ご予約の便が欠航になりました',
    },
    badge: { rail: '運休', flight: '欠航' },
    another: {
      rail: '無料で別の列車に変更する',
      flight: '無料で別の便に変更する',
    },
    refund: '取り消して全額返金を受ける',
    freeToCancel: '運休・欠航のため、取消料はかかりません。',
  },
  cancel: {
    title: '予約の取消',
    today: '本日取り消す場合',
    fee: '取消料',
    feeAt: '取消料（{{percent}}%）',
    refund: 'ご返金額',
    action: 'この予約を取り消す',
    keep: '取り消さない',
    question_one: 'ご予約を取り消しますか？',
    question_other: '{{count}}名分の予約を取り消しますか？',
    questionHint:
      '取消料は{{fee}}、ご返金額は{{refund}}です。この操作は元に戻せません。',
    yes: '取消を確定する',
    messageAgency: 'メッセージで相談する',
    doneTitle: '取消完了',
    done: 'ご予約を取り消しました',
    doneByAgency: 'スタッフがご予約を取り消しました',
    toTrips: '旅行一覧へ',
  },
  refund: {
    pending: '{{amount}}の返金を手続き中です',
    succeeded: '{{amount}}を返金しました',
    gateway:
      'お支払いと同じ方法で返金します。明細への反映には数日かかる場合があります。',
    elsewhere: '店舗やウェブサイトでお支払いの分は、スタッフが返金を承ります。',
    change: 'ご予約の変更による差額です。',
    waiver: '取消料の免除によるご返金です。',
    late: '予約の終了後に届いたお支払いです。',
    duplicate: 'お支払い済みの予約に重ねて届いたお支払いです。',
    old_total: '変更前の金額でのお支払いのため、予約は確定していません。',
  },
  errors: {
    sold_out: '人数分の空きがありません。',
    sales_closed: 'この出発日の販売は終了しました。',
    too_many_holds:
      '仮押さえは3件までです。いずれかの予約を完了するか、解除してください。',
    too_many_unpaid:
      'お支払いのない仮押さえが本日の上限に達しました。明日以降にお試しいただくか、当社までご相談ください。',
    key_reused:
      '手続きを続けられませんでした。前の画面からやり直してください。',
    choice_sold_out:
      'お選びの内容は空きがなくなりました。そのほかの仮押さえは続いています。',
    legs_overlap:
      '帰りの出発が行きの到着より前になります。別の時間をお選びください。',
    hold_expired: '期限が過ぎたため、仮押さえは解除されました。',
    already_confirmed: 'この予約はお支払い済みです。',
    still_held: 'この予約はまだ仮押さえ中です。少し待ってからお試しください。',
    travellers_missing: 'お支払いの前に、全員のお名前をご入力ください。',
    total_changed:
      '合計金額が変わりました。ご確認のうえ、もう一度お試しください。',
    fee_changed: '取消料が変わりました。ご確認のうえ、もう一度お試しください。',
    trip_started: '旅行開始後の取消はスタッフが承ります。',
    trip_over: 'この旅行は終了しています。',
    not_confirmed: 'この予約は確定していません。',
    ticket_issued:
      'このお名前でチケットを発行済みです。変更はメッセージでご相談ください。',
    refund_is_automatic: 'この返金は決済サービスを通じて行われます。',
    gateway_unavailable:
      '決済サービスに接続できませんでした。もう一度お試しください。二重に請求されることはありません。',
    booking_changed:
      '予約内容が更新されました。最新の内容をご確認のうえ、もう一度お試しください。',
    already_cancelled: 'この予約は、表示の内容ですでに取り消されています。',
    refund_already_made: 'この返金は、ほかのスタッフが返金済みにしています。',
    requests_closed:
      'ご要望の変更は出発前日で締め切りました。メッセージでご相談ください。',
    change_lapsed:
      'このお見積もりは無効になりました。ご予約は元のままです。もう一度料金をご確認ください。',
    due_changed: '金額が変わりました。ご確認のうえ、もう一度お試しください。',
    nothing_changed: '現在のご予約と同じ内容です。',
    leg_ticketed:
      'この便はチケットを発行済みです。変更はメッセージでご相談ください。',
    leg_departed: 'この便はすでに出発しています。',
    too_many_changes:
      '変更のお申し込みが続いています。しばらく待つか、メッセージでご相談ください。',
  },
  problems: {
    child_too_old: '出発日に12歳以上の方には、子ども料金は適用されません。',
    party_size: '人数分のご旅行者を入力してください。',
    sold_out: '空きがなくなりました。',
    adult_too_young: '出発日に12歳未満の方は、大人としてご予約いただけません。',
    infant_too_old:
      '幼児は出発日に{{limit}}歳未満の方が対象です。子どもとしてご予約ください。',
    same_person: '同じお名前・生年月日の方がすでに入力されています。',
    rooms_differ_from_party:
      '各部屋の人数の合計が、ご旅行の人数と合っていません。',
    room_sleeps: 'このお部屋の定員は{{limit}}名です。',
    empty_room: 'このお部屋にはどなたも入っていません。',
    infant_without_adult: '幼児は大人と同室にしてください。',
    takes_no_infants:
      'この旅行は座席なしの幼児を承れません。子どもとしてご予約ください。',
    infants_per_adult:
      '幼児は大人1名につき{{limit}}名までです。超える分は子どもとしてご予約ください。',
    no_such_stop: 'この便はその駅に停まりません。',
    legs_overlap: '帰りの出発が行きの到着より前になります。',
    room_mismatch: '部屋割りがご予約のお部屋の人数と合っていません。',
  },
};
