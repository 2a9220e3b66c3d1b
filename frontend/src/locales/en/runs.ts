export const runs = {
  link: 'Passengers by date',
  openRun: 'Everyone on it',
  dates: {
    pick: 'Open any date',
    open: 'Open',
    booked: 'Dates with bookings',
    none: 'Nobody is booked on it from today on.',
    behind: 'Old times: {{count}}',
  },
  bookings_one: '1 booking',
  bookings_other: '{{count}} bookings',
  people_one: '1 person',
  people_other: '{{count}} people',
  status: {
    cancelled: 'Cancelled',
    stopped: 'Off sale',
    not_running: 'Not in the timetable',
    retimed: 'Retimed',
  },
  timetable: 'Timetable: {{times}}',
  passengers: 'Passengers',
  nobody: 'Nobody is booked on this date.',
  undecided: 'Not yet chosen',
  undecidedCount: '{{count}} of {{total}} still to choose',
  undecidedHint:
    'They can take another service at no charge, or a full refund. Open a booking to do it for them.',
  allChosen: 'Everyone has chosen.',
  underWay: 'Bookings are still being updated. This goes on by itself.',
  showAll: 'Show all {{count}}',
  oldTimes: 'Old times',
  notTicketed: 'No ticket yet',
  seat: 'Car {{car}}, {{seat}}',
  twins: 'Also sold as',
  history: 'What has been done',
  done: {
    retimed: 'Retimed to {{summary}}',
    cancelled: 'Cancelled',
    reinstated: 'Put back',
    message: 'Wrote: {{summary}}',
  },
  reach_one: 'This touches 1 booking.',
  reach_other: 'This touches {{count}} bookings.',
  write: {
    action: 'Write to all',
    effect: 'Each member who has paid gets one notice, and a mail.',
    title: 'Title',
    body: 'Message',
    submit: 'Send',
    done: 'Sent',
  },
  retime: {
    action: 'Retime',
    effect:
      'Each itinerary moves, and each member is told the old and new times. Tickets stay valid.',
    leaves: 'Leaves {{place}}',
    arrives: 'Arrives at {{place}}',
    muchLonger:
      'That is far longer than usual. Check the times, or choose the day of arrival to confirm them.',
    submit: 'Retime and tell them',
    done: 'Retimed',
  },
  cancel: {
    action: 'Cancel this date',
    effect:
      'It leaves sale and its holds end. Each member is told, and may take another service at no charge or a full refund.',
    submit: 'Cancel it and tell them',
    done: 'Cancelled',
  },
  reinstate: {
    action: 'Put it back',
    effect:
      'It goes on sale again, and those still on it are told that it runs. Changes and refunds already made stand.',
    submit: 'Put it back and tell them',
    done: 'Put back',
  },
  sold: {
    count_one: '1 sold trip has this service.',
    count_other: '{{count}} sold trips have this service.',
    willAsk: 'If you change its times, you can retime them after saving.',
    behind_one: '1 sold trip still has the earlier times.',
    behind_other: '{{count}} sold trips still have the earlier times.',
    action: 'Retime sold trips',
    from: 'From this date on',
    earlier: 'Trips before this date keep their times.',
  },
  editor: {
    longOnPurpose: 'It does take that long',
    sameZone: 'As the start',
    outsideBlocks:
      'The blocks have no room on this trip’s new dates, so its seats and rooms are still counted on the old ones. Arrange them with the carrier and the inn.',
  },
  errors: {
    edit_conflict:
      'Nothing was done: a colleague has just changed this date. Close this to see what they did.',
    trip_moved:
      'This trip’s dates were changed by the agency, so its trains and flights can only be changed by staff, in the itinerary. Please message us.',
    run_over: 'This date is past, so it can’t be changed.',
    run_cancelled: 'This date is cancelled. Put it back first.',
    nobody_on_run: 'Nobody has paid for this date, so nothing was sent.',
  },
  problems: {
    another_service: 'That is no longer the same train or flight.',
    strange_length:
      'That takes {{limit}} hours. Check the date and time zones, or confirm it below.',
  },
};
