export const ticketing = {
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
