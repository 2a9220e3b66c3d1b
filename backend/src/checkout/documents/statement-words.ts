import type { Locale, TicketDelivery } from '@travel-booking/contract';

type Meal = 'breakfast' | 'lunch' | 'dinner';

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const english = {
  /** In the order in which they are printed. */
  headings: {
    organiser: 'Travel agency',
    trip: 'Trip and dates',
    transport: 'Transport',
    stay: 'Accommodation',
    meals: 'Meals',
    missed: 'What your chosen times leave out',
    price: 'Price and payment',
    includes: 'The price includes',
    excludes: 'The price leaves out',
    minimumParty: 'Minimum party',
    escort: 'Escort and contact on the way',
    contract: 'How the contract is made',
    cancellation: 'Cancelling and changing',
    liability: 'Liability and compensation',
    abroad: 'Going abroad',
    generalTerms: 'General terms',
  },
  comma: ', ',
  organises: (name: string) => `${name} plans and runs this package tour.`,
  arranges: (name: string) => `${name} arranges this booking on your behalf.`,
  office: (address: string) => `Office: ${address}`,
  phone: (phone: string) => `Telephone: ${phone}`,
  manager: (name: string) =>
    `Certified travel services manager: ${name}, who will explain these terms if you ask.`,
  destination: (name: string) => `Destination: ${name}`,
  dates: (from: string, to: string) => (from === to ? from : `${from} – ${to}`),
  noLegs: 'No train or flight is booked for you.',
  leg: (ride: string, carrier: string, travelClass: string) =>
    `${ride} (${carrier}, ${travelClass})`,
  tickets: (delivery: TicketDelivery, daysBefore: number | null) =>
    `Tickets ${
      {
        app: 'come in the app',
        post: 'come by post',
        store: 'are ready at our store',
        station: 'are ready at the station or airport',
      }[delivery]
    } ${daysBefore ? `${counted(daysBefore, 'day')} before departure, or as soon as we can for a later booking` : 'before departure'}.`,
  noInn: 'No inn or hotel is booked for you.',
  nights: (dates: string, count: number) =>
    `${dates}, ${counted(count, 'night')}`,
  rooms: (plan: string, count: number) => `${plan}, ${counted(count, 'room')}`,
  nightsWithoutInn: (count: number) =>
    `You arrange the ${counted(count, 'night')} between check-out and your return.`,
  noMeals: 'None, unless listed under the trip.',
  meals: (meals: Meal[], nights: number) =>
    `At the inn or hotel: ${meals.map((meal) => `${meal} × ${nights}`).join(', ')}`,
  notRefunded: 'The price is the same without these.',
  total: (yen: string) => `Total: ${yen}`,
  room: (number: number) => `Room ${number}: `,
  noHandlingFee: 'We charge no handling fee beyond this total.',
  paid: {
    app: 'Paid in full, online, when you book.',
    store: 'Paid in full at our store.',
    web: 'Paid in full on our website.',
  },
  includesListed: 'What is listed above as booked for you.',
  excludesOthers: 'Anything not listed above, and personal spending.',
  paidOnSpot: (charges: string) => `Paid at the inn or hotel: ${charges}`,
  minimumParty: (count: number) =>
    count <= 1
      ? 'The trip goes ahead with one traveller.'
      : `${count} travellers, over all bookings. With fewer we may call the trip off, tell you beforehand, and return all that you paid.`,
  escort: {
    none: 'No escort goes with you. You check in for each service yourself.',
    local_guide: 'No escort goes with you. Local staff look after you there.',
    escorted: 'An escort goes with you.',
  },
  interpreter:
    'No licensed guide-interpreter goes with you, unless the price is said to include one.',
  reachUs: (phone: string) =>
    `During the trip, message us from the app${phone && ` or call ${phone}`}.`,
  formedInApp:
    'You apply by paying in the app. The contract is made when we confirm the booking. Holding seats makes no contract.',
  formedByStaff:
    'The contract is made when we accept your application and receive your payment.',
  until: (date: string) => `Until ${date}`,
  fee: (dates: string, percent: number, yen: string) =>
    `${dates}: ${percent ? `${percent}% (${yen})` : 'no fee'}`,
  afterStart: 'Once the trip has begun, or if you don’t come: the whole price.',
  changes:
    'In a change, what you add costs that day’s price, and what you give up bears that day’s percentage. Another departure date is a cancellation and a new booking.',
  cancelledRun:
    'If your train or flight is cancelled, changing it or cancelling the trip is free.',
  liability:
    'We answer for loss that we or our agents cause, on purpose or by negligence. We don’t answer for what is beyond our control, such as weather, disasters, official orders, or a carrier or inn stopping its service. The general terms set the limits and the time in which to claim.',
  compensation:
    'The general terms say what we pay for injury or damaged baggage during the trip, and for an important change to it. That is no substitute for travel insurance.',
  noCompensation:
    'An arranged booking carries no compensation for accidents on the trip. We recommend travel insurance.',
  abroad: [
    'Each traveller needs a valid passport, and any visa or entry permit that the destination asks for.',
    'Before you go, read Japan’s advice on safety (https://www.anzen.mofa.go.jp/) and health (https://www.forth.go.jp/) there.',
  ],
  generalTerms: (url: string) =>
    `Our general terms and conditions govern whatever is not stated here${url ? `: ${url}` : '. Please ask us for a copy.'}`,
  privacy: (url: string) => `Privacy policy: ${url}`,
};

export type StatementWords = typeof english;

const MEALS_JA: Record<Meal, string> = {
  breakfast: '朝食',
  lunch: '昼食',
  dinner: '夕食',
};

const japanese: StatementWords = {
  headings: {
    organiser: '旅行業者',
    trip: '目的地・日程',
    transport: '運送機関',
    stay: 'ご宿泊',
    meals: 'お食事',
    missed: 'お選びの時刻ではご利用になれないもの',
    price: '旅行代金とお支払い',
    includes: '旅行代金に含まれるもの',
    excludes: '旅行代金に含まれないもの',
    minimumParty: '最少催行人員',
    escort: '添乗員・ご旅行中の連絡方法',
    contract: 'お申し込みと契約の成立',
    cancellation: '取消料・ご変更',
    liability: '当社の責任と補償',
    abroad: '渡航手続・安全と衛生',
    generalTerms: '旅行業約款',
  },
  comma: '、',
  organises: (name) => `${name}が企画・実施する募集型企画旅行です。`,
  arranges: (name) => `${name}がお客さまに代わって手配する手配旅行です。`,
  office: (address) => `営業所：${address}`,
  phone: (phone) => `電話：${phone}`,
  manager: (name) =>
    `旅行業務取扱管理者：${name}（ご希望があれば、管理者が本書の内容をご説明します）`,
  destination: (name) => `目的地：${name}`,
  dates: (from, to) => (from === to ? from : `${from}〜${to}`),
  noLegs: '列車・航空便の手配はありません。',
  leg: (ride, carrier, travelClass) => `${ride}（${carrier}・${travelClass}）`,
  tickets: (delivery, daysBefore) =>
    `チケットは${daysBefore ? `ご出発の${daysBefore}日前までに（それ以降のご予約は準備ができ次第）` : 'ご出発までに'}${
      {
        app: 'アプリにお届けします',
        post: '郵送します',
        store: '店舗にご用意します',
        station: '駅または空港にご用意します',
      }[delivery]
    }。`,
  noInn: '宿泊の手配はありません。',
  nights: (dates, count) => `${dates}（${count}泊）`,
  rooms: (plan, count) => `${plan}（${count}室）`,
  nightsWithoutInn: (count) =>
    `チェックアウトからお帰りまでの${count}泊は、お客さまご自身でお手配ください。`,
  noMeals: '日程に記載のあるものを除き、お食事は付きません。',
  meals: (meals, nights) =>
    `宿泊施設にて${meals.map((meal) => `${MEALS_JA[meal]}${nights}回`).join('・')}`,
  notRefunded: 'ご利用にならなくても、旅行代金は変わりません。',
  total: (yen) => `合計 ${yen}`,
  room: (number) => `${number}室目：`,
  noHandlingFee: 'この合計額のほかに、旅行業務取扱料金はいただきません。',
  paid: {
    app: 'お申し込み時に、オンラインで全額をお支払いいただきます。',
    store: '店舗で全額をお支払いいただきます。',
    web: '当社ウェブサイトで全額をお支払いいただきます。',
  },
  includesListed: '上記に記載した、当社が手配するサービスの費用。',
  excludesOthers: '上記に記載のない費用、および個人的な費用。',
  paidOnSpot: (charges) => `宿泊施設でのお支払い：${charges}`,
  minimumParty: (count) =>
    count <= 1
      ? '1名から催行します。'
      : `${count}名（同じ出発日のお申し込みの合計）。これに満たないときは、事前にお知らせして旅行を中止することがあります。その場合は全額をお返しします。`,
  escort: {
    none: '添乗員は同行しません。ご乗車・ご宿泊などの手続きは、お客さまご自身でお願いします。',
    local_guide: '添乗員は同行しません。現地では係員がご案内します。',
    escorted: '添乗員が同行します。',
  },
  interpreter:
    '旅行代金に含まれるものに記載がない限り、全国通訳案内士・地域通訳案内士は同行しません。',
  reachUs: (phone) =>
    `ご旅行中は、アプリのメッセージ${phone && `またはお電話（${phone}）`}でご連絡ください。`,
  formedInApp:
    'アプリでのお支払いをもってお申し込みとし、当社が予約を確定した時に契約が成立します。仮押さえの段階では契約は成立しません。',
  formedByStaff:
    '当社がお申し込みを承諾し、旅行代金を受け取った時に契約が成立します。',
  until: (date) => `${date}まで`,
  fee: (dates, percent, yen) =>
    `${dates}：${percent ? `${percent}%（${yen}）` : '無料'}`,
  afterStart: '旅行開始後、またはご連絡のない不参加：旅行代金の全額',
  changes:
    'ご変更の際、追加分はその日の料金となり、取りやめる分にはその日の取消料率がかかります。出発日のご変更は、お取消しのうえ新たにお申し込みください。',
  cancelledRun:
    'ご利用の列車・航空便が運休・欠航となった場合、その便のご変更とご旅行のお取消しは無料です。',
  liability:
    '当社や当社の手配代行者の故意・過失による損害は、当社が賠償します。天候、災害、官公署の命令、運送・宿泊機関の休止など、当社の力が及ばない事情による損害については責任を負いません。限度額とお申し出の期限は旅行業約款によります。',
  compensation:
    'ご旅行中のけがや手荷物の損害に対する補償（特別補償）と、旅程の重要な変更に対する補償（旅程保証）は、旅行業約款によります。あわせて旅行保険へのご加入をおすすめします。',
  noCompensation:
    '手配旅行には、ご旅行中の事故に対する補償は付きません。旅行保険へのご加入をおすすめします。',
  abroad: [
    'お一人ずつ、有効な旅券と、渡航先が求める査証・電子渡航認証をご用意ください。',
    'ご出発前に、渡航先の安全情報（https://www.anzen.mofa.go.jp/）と衛生情報（https://www.forth.go.jp/）をご確認ください。',
  ],
  generalTerms: (url) =>
    `本書に定めのない事項は、当社の旅行業約款によります。${url || 'ご希望の方には約款をお渡しします。'}`,
  privacy: (url) => `個人情報保護方針：${url}`,
};

export const STATEMENT_WORDS: Record<Locale, StatementWords> = {
  en: english,
  ja: japanese,
};
