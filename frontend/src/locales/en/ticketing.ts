export const ticketing = {
  closed: {
    held: 'This booking isn’t paid yet',
    cancelled: 'This booking is cancelled',
  },
  tickets: {
    title: 'Tickets',
    editItinerary: 'Edit the itinerary',
    progress: '{{issued}}/{{total}} issued',
    noLegs: 'No flight or train on this trip',
    noLegsHint: 'Add one to the itinerary, then issue its tickets here.',
  },
  intake: {
    title: { flight: 'Add boarding passes', rail: 'Add e-tickets' },
    hint: {
      flight:
        'Use the Wallet file, PDF, screenshot or photo that the airline sent. Each pass finds its traveller and flight. Up to 15 MB and 20 pages.',
      rail: 'If the railway sent codes, use its PDF, screenshot or photo. For tickets to collect, choose Enter beside a name.',
    },
    file: 'Choose a file',
    photo: 'Photos',
    paste: 'Paste text',
    read_one: 'Read 1 barcode',
    read_other: 'Read {{count}} barcodes',
  },
  paste: {
    title: 'Paste a barcode’s text',
    text: 'Barcode text',
    textHint:
      'Exactly as the airline sent it. Spaces are kept. Put each boarding pass on a line of its own.',
    format: 'Barcode type',
    formatHint: 'Use the type that the airline uses.',
    submit: 'Make the barcode',
  },
  barcode: { picture: '{{format}} barcode', cropped: '{{format}}, cropped' },
  loose: {
    title: 'Choose where these go',
    hint: 'They don’t clearly belong to one traveller and leg.',
    notAPass: 'Barcode with no name',
    notAPassHint: 'Not a standard boarding pass. It is carried as it is.',
    traveller: 'Traveller',
    leg: 'Flight or train',
    place: 'Use here',
    drop: 'Don’t use',
  },
  state: {
    none: 'Not issued',
    needsCheck: 'Needs checking',
    ready: 'Ready to issue',
    readyAgain: 'Ready to reissue',
    issued: 'Issued',
    withheld: 'Barcode withheld',
  },
  slot: {
    enter: 'Enter',
    noTicketNumber:
      'No ticket number yet. Kiosks may ask for it when a scan fails.',
    drop: 'Discard',
    reissue: 'Reissue',
    withdraw: 'Withdraw',
  },
  mismatch: {
    title: 'The barcode differs from the ticket',
    differs: '{{fact}}: {{pass}} on the pass, {{booking}} in the booking',
    changed: '{{fact}}: changed to {{booking}} since this barcode was added',
    clashElsewhere:
      '{{fact}} {{value}} is on another traveller’s ticket, in booking {{bookingNumber}}',
    clashTitle: 'Two travellers have the same details',
    clash: '{{fact}} {{value}} is on another traveller’s ticket too',
    withheld:
      'The member can’t see this barcode. Add the new pass, or confirm this one.',
    willWithhold:
      'Add the new pass, or confirm this one. Otherwise the ticket is issued with its barcode withheld.',
    confirm: 'I have checked it. Issue it anyway',
  },
  conflict: {
    saved: '{{who}} saved this ticket on {{when}}, after you began',
    withdrawn: 'This ticket was withdrawn after you began',
    keep: 'Leave it as it is',
    apply: 'Add my changes to it',
  },
  desk: {
    title: 'Ticket desk',
    unissued_one: '1 to issue',
    unissued_other: '{{count}} to issue',
    withheld_one: '1 barcode withheld',
    withheld_other: '{{count}} barcodes withheld',
    empty: 'Everyone has a ticket',
    emptyHint:
      'Travellers appear here when they need a ticket for a flight or train, soonest departure first.',
  },
  batch: {
    title: 'Add the day’s boarding passes',
    hint: 'Wallet files, PDFs and pictures, as many as you have. Each pass finds its booking.',
    dropHint: ' You can also drop them on this page.',
    choose: 'Choose files',
    chooseMore: 'Add more files',
    reading: 'Read {{done}} of {{total}} files',
    issuing: 'Issued for {{done}} of {{total}} bookings',
    doubtful_one: '1 pass to check',
    doubtful_other: '{{count}} passes to check',
    ready_one: 'Ready: 1 booking',
    ready_other: 'Ready: {{count}} bookings',
    leftOut_one:
      '1 pass is left out: it was issued before, or you chose not to use it.',
    leftOut_other:
      '{{count}} passes are left out: they were issued before, or you chose not to use them.',
    questions: {
      noBooking: 'No booking has this name on this route around this date.',
      differs: 'No booking fits it exactly.',
      namesakes: 'Several travellers on this flight have this name.',
      twoPasses: 'Two passes are for this traveller and flight. Leave one out.',
      otherHolder: 'Someone on another booking has this seat or ticket number.',
      sameSeat: 'Another pass has the same seat on this flight.',
      replaces: 'This would replace the pass that they have.',
    },
    differs: {
      name: 'The name differs',
      flight: 'The flight differs',
      date: 'The date differs',
    },
    heldIn: '{{fact}}: also in booking {{bookingNumber}}',
    hasTicket: 'Has a ticket: {{facts}}',
    dismiss: 'Dismiss',
    finish: 'Back to the queue',
  },
  fields: {
    name: 'Name',
    flight: 'Flight or train',
    date: 'Date',
    gate: 'Gate',
    boardingTime: 'Boarding time',
    boardingGroup: 'Group',
    deadlineMinutes: 'Airline’s deadline, in minutes before departure',
    ticketNumber: 'Ticket no.',
    reservationNumber: 'Reservation no.',
    airlineCode: 'Airline code',
    car: 'Car',
    seat: 'Seat',
    collection: 'How to collect',
    checkInUrl: 'Online check-in link',
  },
  sheet: {
    addBarcode: 'Attach a barcode',
    replaceBarcode: 'Replace',
    deadlineHint:
      'For check-in or security. Everyone on this flight of the booking sees it.',
    checkInUrlHint: 'Leave it empty to use the flight’s own link.',
    done: 'Add to the tickets to issue',
  },
  issue: {
    submit_one: 'Issue 1 ticket',
    submit_other: 'Issue {{count}} tickets',
    hint: 'The member gets one notice and one e-mail.',
    unchecked_one: '1 ticket needs checking first.',
    unchecked_other: '{{count}} tickets need checking first.',
    done_one: 'Issued 1 ticket',
    done_other: 'Issued {{count}} tickets',
  },
  withdraw: {
    title: 'Withdraw the ticket of {{name}}?',
    message:
      'The member is told, and the ticket leaves their phone the next time it connects.',
    done: 'Ticket withdrawn',
  },
  itinerary: {
    title: 'Itinerary',
    hint: 'Enter local times. Saving puts the items in order and sends the member one notice.',
    addItem: 'Add an item',
    newItem: 'New item',
    removeItem: 'Remove this item',
    tickets_one: '1 ticket',
    tickets_other: '{{count}} tickets',
    ticketedHint:
      'If the flight, train or date changes, its barcodes are withheld until you replace or confirm them. To remove it, withdraw them first.',
  },
  item: {
    kind: 'Kind',
    title: 'Title',
    detail: 'Details',
    startDate: 'Start date',
    startTime: 'Start time',
    startZone: 'Start time zone',
    endDate: 'End date',
    endTime: 'End time',
    endZone: 'End time zone',
    zoneHint: 'Leave it empty to use the airport’s.',
    serviceNumber: 'Flight or train number',
    fromName: 'From',
    toName: 'To',
    airportIata: 'From airport code',
    arrivalIata: 'To airport code',
    carrierCode: 'Airline code',
    terminal: 'Terminal',
    checkInUrl: 'Online check-in link',
    accommodationId: 'Accommodation',
  },
  contacts: {
    title: 'Local contacts',
    hint: 'The member can call these from the trip, and sees them offline too.',
    row: 'Contact {{position}}',
    add: 'Add a contact',
    label: 'Name',
    phone: 'Phone',
    hours: 'Hours',
  },
  delays: {
    title: 'Airport delays',
    add: 'Add an airport',
    airport: 'Airport code',
    airportHint: 'A US airport, such as HNL or JFK.',
    status: 'Departures',
    statuses: {
      on_time: 'On time',
      delayed: 'Delayed',
      ground_stop: 'Ground stop',
      closed: 'Closed',
    },
    minutes: 'Usual delay in minutes (optional)',
    lifetime:
      'Members who fly within a day see it, for six hours from each save.',
    updated: 'Updated {{when}}',
    now: '{{airport}} as it now stands',
    stale: 'Out of date, hidden',
    empty: 'No airport has a status',
    emptyHint:
      'Add a US airport, and members who fly from it see its status on their trip.',
  },
  errors: {
    too_large:
      'The file is over 15 MB. Send a screenshot, or only the pages with passes.',
    no_barcode_found:
      'No readable barcode was found. Use the airline’s own PDF, or a sharp picture that shows the whole code.',
    file_unsupported:
      'This file is damaged or of a kind that can’t be read. Use a Wallet file, PDF, PNG or JPEG.',
    pdf_locked:
      'This PDF needs a password. Open it and use a screenshot of the pass.',
    too_many_pixels:
      'The picture is over 50 megapixels. Crop it to the barcode.',
    too_many_pages:
      'The PDF has more than 20 pages. Send only the pages with passes.',
    too_many_codes:
      'The file holds more than 80 barcodes. Send only this booking’s.',
    reading_too_slow:
      'Reading the file took too long. Send only the pages with passes.',
    barcodes_busy: 'Many files are being read just now. Try again in a moment.',
    pass_mismatch:
      'A pass differs from the booking, which has just changed. Check the marked tickets.',
    trip_not_confirmed:
      'Only a confirmed booking’s itinerary and tickets can be changed.',
    item_has_tickets:
      'A flight or train with tickets can’t be removed or turned into something else. Withdraw its tickets first.',
    edit_conflict:
      'A ticket changed after you opened it, so nothing was saved. Check the marked tickets.',
    ticket_clash:
      'Two travellers would have the same seat or ticket number. Check the marked tickets.',
    wallet_without_barcode:
      'This Wallet pass has no barcode. Check-in may not be complete: ask the airline for the final pass.',
    wallet_voided:
      'The airline has marked this Wallet pass as void. Use the newer one.',
    wallet_too_large:
      'This Wallet file holds far more than a pass. Use a screenshot of the pass.',
    payload_too_long: 'The pass holds more than its type of barcode can.',
    not_a_pass:
      'It holds a code that names no traveller. Add that on the booking’s Tickets screen.',
    delay_changed:
      'This airport’s status changed after you opened it. Save again to replace it.',
  },
  problems: {
    airport_code: 'Enter three letters, such as HND.',
    airline_code: 'Enter the airline’s code, such as NH.',
    unknown_airport:
      'This airport isn’t known. Check the code, or enter its time zone.',
    not_us_airport: 'Enter the code of a US airport, such as HNL.',
    ends_before_start: 'The end is before the start. Check the end date.',
    far_from_departure: 'This is more than 120 days from the departure.',
    overseas_only: 'Only overseas trips have local contacts.',
    ticket_reference: 'Use up to 30 letters, digits and hyphens.',
    ticket_or_reservation: 'Enter a ticket number or a reservation number.',
    ticket_repeated: 'This traveller is listed twice for this leg.',
    ticket_clash: 'Another traveller has this too.',
    barcode_gone: 'This barcode was read more than a day ago. Add it again.',
    pass_mismatch: 'The pass differs from the booking.',
    payload_too_long: 'This is too long for a barcode of this type.',
  },
};
