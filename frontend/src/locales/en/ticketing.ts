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
        'Use the PDF, screenshot or photo that the airline sent. Each pass finds its traveller and flight. Up to 15 MB and 20 pages.',
      rail: 'If the railway sent codes, use its PDF, screenshot or photo. For tickets to collect, choose Enter beside a name.',
    },
    file: 'Choose a PDF or picture',
    photo: 'Photos',
    paste: 'Paste text',
    read_one: 'Read 1 barcode',
    read_other: 'Read {{count}} barcodes',
  },
  paste: {
    title: 'Paste a barcode’s text',
    text: 'Barcode text',
    textHint:
      'Exactly as the airline sent it. Spaces and line breaks are kept.',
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
    title: 'The pass differs from the booking',
    name: 'Name: {{pass}} on the pass, {{booking}} in the booking',
    flight: 'Flight: {{pass}} on the pass, {{booking}} in the booking',
    date: 'Date: {{pass}} on the pass, {{booking}} in the booking',
    confirm: 'I have checked it. Issue it anyway',
  },
  fields: {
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
      'If the flight, train or date changes, reissue its tickets. To remove it, withdraw them first.',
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
    zoneHint: 'A known airport sets this.',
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
    lifetime: 'Members see it for six hours from each save.',
    updated: 'Updated {{when}}',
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
      'This file is damaged or of a kind that can’t be read. Use a PDF, PNG or JPEG.',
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
      'Someone else has just changed these tickets. The list now shows their work: check it and try again.',
    delay_changed:
      'This airport already has a newer status. Close this and open it from the list.',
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
    barcode_gone: 'This barcode was read more than a day ago. Add it again.',
    pass_mismatch: 'The pass differs from the booking.',
    payload_too_long: 'This is too long for a barcode of this type.',
  },
};
