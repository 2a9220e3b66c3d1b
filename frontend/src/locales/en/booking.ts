import type {
  CheckoutErrorCode,
  CheckoutProblem,
} from '@travel-booking/contract';

export const booking = {
  title: 'Booking',
  offline: 'You’re offline. Booking needs a connection.',
  holding: 'Holding your places…',
  unavailable: 'This date isn’t available',
  otherDates: 'See other dates',
  sentenceGap: ' ',
  choiceGone: 'That train, flight or room has just gone',
  choiceGoneHint:
    'Nothing is held yet. Others may still be on sale for this date.',
  chooseAgain: 'Choose again',
  listGap: ', ',
  stepOf: 'Step {{step}} of {{steps}}',
  steps: {
    names: 'Travellers',
    contact: 'Contact',
    options: 'Options',
    payment: 'Review and pay',
  },
  hold: {
    held: 'Held for you',
    ending: 'Your hold ends soon',
    left: '{{time}} left',
  },
  resume: { action: 'Continue booking', release: 'Release this hold' },
  leave: {
    button: 'Leave booking',
    title: 'Leave this booking?',
    message: 'We’ll stop holding your places, and someone else may take them.',
    paymentOpen:
      'We’ll stop holding your places. If you have just paid and we haven’t heard yet, leaving refunds that payment and books nothing.',
    release: 'Leave and release',
    stay: 'Keep booking',
  },
  names: {
    intro: {
      domestic:
        'Enter each name in Latin letters. Tickets are issued exactly as you spell them here.',
      overseas:
        'Enter each name in Latin letters, exactly as in the passport. One wrong letter can stop someone boarding.',
    },
    adult: 'Adult {{number}}',
    child: 'Child {{number}}',
    infant: 'Infant {{number}}',
    infantHint:
      'Under {{age}} on departure. Travels free, with no seat, bed or meal.',
    family: 'Family name',
    given: 'Given name',
    familyExample: 'e.g. SATO',
    givenExample: 'e.g. HANA',
    sameFamily: 'Same family name: {{name}}',
    onTicket: 'On the ticket: {{name}}',
    oneName: 'Only one name? Enter it as the family name.',
    birthDate: 'Date of birth',
    birthDateExample: 'YYYYMMDD',
    birthDateHint: 'Eight digits, year first: 19900423',
    born: '{{date}} · age {{age}} on departure',
    refused: {
      child_too_old: '{{name}} travels as an adult',
      adult_too_young: '{{name}} travels as a child',
      infant_too_old: '{{name}} needs a seat of their own',
      infant_too_oldHint:
        'Check the date of birth. If it is right, leave this booking and search with one more child.',
      same_person: '{{name}} is entered twice',
      same_personHint: 'Each place is for a different person.',
    },
    needsAdult:
      'A booking needs one adult. Check the date of birth, or enter an adult here.',
    price: {
      adult:
        'The adult price is {{price}} ({{difference}}). Your places stay held.',
      child:
        'The child price is {{price}} ({{difference}}). Your places stay held.',
    },
    bookAs: { adult: 'Book as an adult', child: 'Book as a child' },
  },
  contact: {
    question: 'How can we reach you?',
    email: 'E-mail',
    emailHint: 'We’ll send the confirmation here.',
    phone: 'Phone',
    phoneHint: 'A number that works while you travel, in case plans change.',
  },
  options: {
    intro: 'Price differences are for your whole party.',
    outbound: 'Outbound',
    return: 'Return',
    legs: { rail: 'Trains', flight: 'Flights' },
    room: 'Room',
    holding: 'Holding…',
    nights_one: '{{count}} night',
    nights_other: '{{count}} nights',
    soldOut: 'Sold out',
    notEnough: 'Not enough left for your party',
    rooms_one: '{{count}} room, sleeps {{sleeps}}',
    rooms_other: '{{count}} rooms, each sleeps {{sleeps}}',
    wishes: 'Requests',
    wishesHint: 'Optional. We pass them on, but can’t promise them.',
    seatPreference: 'Seat preference',
    requestToInn: 'Request to the inn or hotel',
    request: 'Anything we should know',
    requestExample: 'e.g. an allergy, or help with stairs',
    review: 'Review',
  },
  rooms: {
    who: 'Who sleeps where',
    count: 'Rooms',
    sleeps: 'Each sleeps up to {{sleeps}}',
    numbered: 'Room {{number}}',
    guests: 'Room {{number}}: {{guests}}',
    guestsOfOne: 'One room: {{guests}}',
    guest: {
      adult: '{{name}}',
      child: '{{name}} (child)',
      infant: '{{name}} (infant)',
    },
    use: 'Use these rooms',
  },
  requests: {
    arrivalTime: 'Arrival at the inn or hotel',
    undecided: 'Not decided',
    arriving: 'Arriving at about {{time}}',
    seat: 'Seat preference: {{seat}}',
    until: 'You can change these until {{date}}.',
    edit: 'Change requests',
    saved: 'Requests saved',
  },
  delivery: {
    by: 'by {{date}}',
    beforeLeaving: 'before you leave',
    app: 'Your tickets appear in this app {{when}}.',
    post: 'Your tickets come by post {{when}}.',
    store: 'Your tickets are ready to collect at our store {{when}}.',
    station:
      'Your tickets are ready to collect at the station or airport {{when}}.',
  },
  history: {
    title: 'History',
    change: 'Trip changed',
    correction: 'Details corrected',
    waiver: 'Fee waived',
    byAgent: 'by our staff',
    fee: 'Fee',
  },
  seats: {
    none: 'No preference',
    window: 'Window',
    aisle: 'Aisle',
    together: 'Together',
  },
  price: {
    title: 'Price details',
    total: 'Total',
    paid: 'Paid',
    showDetails: 'Total {{total}}. Show price details',
    adults: 'Adult {{price}} × {{people}}',
    children: 'Child {{price}} × {{people}}',
    infants: 'Infant × {{people}}',
    adjustment: 'Added later, at that day’s price',
    extras: 'An adult’s price includes: {{extras}}',
    fees: 'Fees for changes, besides the total',
  },
  review: {
    change: 'Change',
    changeStep: 'Change: {{step}}',
    born: 'Born {{date}}',
    noRequest: 'No special request',
    terms: 'Cancellation terms',
  },
  payment: {
    pay: 'Pay now',
    secure:
      'You’ll pay on a secure payment page; we never see your card number. By paying, you accept the cancellation terms.',
    declined: 'The payment was declined',
    declinedHint:
      'Nothing was charged, and your places are still held. Try again, or use another card.',
    unfinished: 'Payment isn’t finished',
    unfinishedHint:
      'If you have just paid, this page will update by itself. Otherwise pay now; you won’t be charged twice.',
    checking: 'Checking your payment',
    checkingHint:
      'Your hold ended before we heard how the payment went. If you were charged and the trip can’t be confirmed, you get it all back. This page updates by itself, so please don’t book again yet.',
  },
  ended: {
    expired: 'Your hold has expired',
    released: 'This hold was released',
    unconfirmed: 'Your payment couldn’t confirm this booking',
    notBooked: 'The booking wasn’t completed.',
    notCharged: 'Nothing was charged.',
    returned: 'What you paid is returned in full.',
    kept: 'We’ve kept everything you entered, so you can carry on where you were.',
    holdAgain: 'Hold again',
    alreadyBooked: 'You have already booked this trip again. Here it is.',
  },
  news: {
    changed: 'Held, with changes',
    dearer: 'The price has gone up',
    cheaper: 'The price has come down',
    lost: {
      outboundLegId:
        'Your outbound choice is no longer available, so we’re holding another.',
      returnLegId:
        'Your return choice is no longer available, so we’re holding another.',
      roomPlanId: 'Your room is no longer available, so we’re holding another.',
    },
    newTotal: 'The total was {{earlier}} and is now {{total}}.',
  },
  done: {
    title: 'Booking confirmed',
    heading: 'You’re booked!',
    mailed:
      'Your itinerary is ready, and a confirmation is on its way to {{email}}.',
    ready: 'Your itinerary is ready.',
    number: 'Booking number',
    copyNumber: 'Copy the booking number',
    viewTrip: 'View trip',
  },
  actions: { calendar: 'Add to calendar', bookAgain: 'Book this again' },
  calendar: {
    intro:
      'Tap what you want in your calendar. Your phone shows each event before saving it.',
    refused: 'Allow access to your calendar in Settings, then try again.',
  },
  receipt: {
    title: 'Receipt',
    addressee: 'Made out to (optional)',
    addresseeHint: 'A person or a company. Left blank, it carries your name.',
    share: 'Save or share',
    print: 'Print',
  },
  correction: {
    title: 'Correct a name',
    intro:
      'You can correct a spelling until that traveller’s ticket is issued. After that, message us.',
    issued: 'Ticket issued',
    saved: 'Name corrected',
  },
  change: {
    title: 'Change trip',
    row: 'Change transport, rooms or travellers',
    intro:
      'You’ll see the price before anything changes. What you add costs today’s price, and what you give up carries today’s cancellation fee. For other dates, cancel and book again.',
    underWay:
      'Your trip has begun, so only the way home can be changed here. Message us for anything else.',
    locked: {
      ticketed: 'Tickets are issued. Message us to change it.',
      departed: 'This has already left.',
    },
    new: 'New choice',
    remove: 'Remove',
    keep: 'Keep',
    leaves: 'Will not travel',
    joins: 'Joins the trip',
    add: 'Add a traveller',
    addThis: 'Add to the trip',
    needsSeat: 'Needs a seat, bed or meals (child price)',
    review: 'See the price',
    waiting: 'A change has been priced, and is waiting to be confirmed.',
    overtaken:
      'This trip has just been changed elsewhere. Check it as it is now, and choose again.',
    openWaiting: 'Open it',
    reviewTitle: 'Review the change',
    before: 'Now',
    after: 'After the change',
    voided_one: '{{count}} ticket stops being valid when you confirm.',
    voided_other: '{{count}} tickets stop being valid when you confirm.',
    newTotal: 'New total',
    feeAt: 'Fee ({{percent}}% of what is given up)',
    alreadyPaid: 'Total already paid',
    outcome: { due: 'To pay', returned: 'To be refunded', even: 'To pay' },
    settled: {
      due: {
        gateway: 'The trip changes only once this is paid.',
        byHand: 'Staff take this payment by hand.',
      },
      returned: {
        gateway: 'The refund goes back the way you paid.',
        byHand: 'Staff make this refund by hand.',
      },
    },
    confirm: {
      due: 'Pay {{amount}} and change',
      byHand: 'Record {{amount}} as taken, and change',
      returned: 'Change and refund {{amount}}',
      even: 'Confirm the change',
    },
    priceAgain: 'Get a new price',
    decline: 'Keep the trip as it is',
    declinedHint:
      'Nothing was charged, and the trip is as it was. Try again, or use another card.',
    checking:
      'The time for this change ran out before we heard how the payment went. If you were charged and it can’t be made, you get that back. Your trip stands either way.',
    waiveAmount: 'Amount of the fee to waive (yen)',
    waive: 'Waive and price again',
    done: 'The trip is changed',
    doneHint: 'The itinerary is up to date.',
  },
  run: {
    cancelled: {
      rail: 'Your train is cancelled',
      flight: 'Your flight is cancelled',
    },
    badge: { rail: 'Cancelled', flight: 'Cancelled' },
    another: {
      rail: 'Take another train at no charge',
      flight: 'Take another flight at no charge',
    },
    refund: 'Cancel for a full refund',
    freeToCancel:
      'Your train or flight won’t run, so there is no cancellation fee.',
  },
  cancel: {
    title: 'Cancel trip',
    today: 'If you cancel today',
    fee: 'Cancellation fee',
    feeAt: 'Cancellation fee ({{percent}}%)',
    refund: 'Refund',
    action: 'Cancel this trip',
    keep: 'Keep my trip',
    question_one: 'Cancel this trip?',
    question_other: 'Cancel for all {{count}} travellers?',
    questionHint:
      'The fee is {{fee}} and you get {{refund}} back. This can’t be undone.',
    yes: 'Yes, cancel it',
    messageAgency: 'Message agency',
    doneTitle: 'Cancelled',
    done: 'Your trip is cancelled',
    doneByAgency: 'Our staff have cancelled this trip',
    toTrips: 'Go to Trips',
  },
  refund: {
    pending: 'Refund of {{amount}} pending',
    succeeded: '{{amount}} refunded',
    gateway:
      'Refunds go back to the way you paid, and can take a few days to show.',
    elsewhere: 'Our staff refund what you paid in a store or on the website.',
    change: 'This is the difference after a change to the trip.',
    waiver: 'We have waived this much of the fee.',
    late: 'This payment arrived after the booking had ended.',
    duplicate:
      'The booking was already paid, so we don’t keep this second payment.',
    old_total:
      'This payment was for an earlier total, so it didn’t confirm the booking.',
  },
  errors: {
    sold_out: 'There aren’t enough places left for your party.',
    sales_closed: 'This departure is no longer on sale.',
    too_many_holds:
      'You already have three bookings on hold. Finish or release one of them first.',
    too_many_unpaid:
      'Many places were held and left unpaid today. Try again tomorrow, or contact us.',
    key_reused:
      'That request was already used for another booking. Go back and try again.',
    choice_sold_out:
      'That choice has just sold out. The rest of your booking is still held.',
    legs_overlap:
      'Your return would leave before you arrive. Choose other times.',
    hold_expired: 'The hold has ended and its places were released.',
    already_confirmed: 'This booking is already paid.',
    still_held: 'This booking is still held. Try again in a moment.',
    travellers_missing: 'Enter every traveller’s name before paying.',
    total_changed: 'The total has changed. Check it, then try again.',
    fee_changed: 'The cancellation fee has changed. Check it, then try again.',
    trip_started: 'The trip has begun, so only our staff can cancel it.',
    trip_over: 'This trip is over.',
    not_confirmed: 'This booking isn’t confirmed.',
    ticket_issued:
      'A ticket is already issued in this name. Message us to change it.',
    refund_is_automatic: 'This refund goes through the payment service.',
    gateway_unavailable:
      'The payment service didn’t answer. Please try again; you won’t be charged twice.',
    booking_changed:
      'This booking has just changed. Check it as it is now, then try again.',
    already_cancelled:
      'This booking had already been cancelled, on the terms now shown.',
    refund_already_made: 'A colleague has already marked this refund as made.',
    requests_closed:
      'Requests closed at the end of the day before departure. Message us instead.',
    change_lapsed:
      'This offer has ended, and the trip is as it was. Get a new price to go on.',
    due_changed: 'The amount has changed. Check it, then try again.',
    nothing_changed: 'That is what the trip already has.',
    leg_ticketed:
      'Tickets are already issued for that train or flight. Message us to change it.',
    leg_departed: 'That train or flight has already left.',
    too_many_changes:
      'Too many changes were asked for. Wait a little, or message us.',
  } satisfies Record<Exclude<CheckoutErrorCode, 'too_many_requests'>, string>,
  problems: {
    child_too_old:
      'This traveller is 12 or older on the departure date, so the child price doesn’t apply.',
    party_size: 'Enter one traveller for each place.',
    sold_out: 'This has sold out.',
    adult_too_young:
      'This traveller is under 12 on the departure date, so can’t be booked as an adult.',
    infant_too_old:
      'An infant must be under {{limit}} on the departure date. Book a child’s place instead.',
    same_person: 'Another traveller has this name and date of birth.',
    rooms_differ_from_party: 'The rooms don’t add up to the party.',
    room_sleeps: 'This room sleeps up to {{limit}}.',
    empty_room: 'Nobody is in this room.',
    infant_without_adult: 'An infant needs an adult in the room.',
    takes_no_infants:
      'This trip takes no infants without a seat. Book them as children.',
    infants_per_adult:
      'Each adult can bring up to {{limit}} without a seat. Book the others as children.',
    no_such_stop: 'This service doesn’t call there.',
    legs_overlap: 'The return would leave before you arrive.',
    room_mismatch: 'The people in each room don’t match the rooms booked.',
  } satisfies Record<CheckoutProblem, string> & Record<string, string>,
};
