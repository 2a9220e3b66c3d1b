export const staff = {
  title: 'Staff console',
  signedInAs:
    'Signed in as {{email}}. What you save is recorded under this address.',
  menuGroups: {
    travellers: 'Travellers',
    catalog: 'Catalog',
    content: 'Content',
  },
  menu: {
    StaffBookings: {
      title: 'Bookings',
      hint: 'Look up, record or cancel; itineraries and tickets',
    },
    StaffInbox: { title: 'Inbox', hint: 'Answer travellers’ messages' },
    StaffNotice: {
      title: 'Send a notice',
      hint: 'To a booking, a member or a whole departure',
    },
    StaffRefunds: {
      title: 'Refunds',
      hint: 'Those that are stuck or to be made by hand',
    },
    StaffDelays: {
      title: 'Airport delays',
      hint: 'Shown on flights that leave the US',
    },
    StaffDeletions: {
      title: 'Deletion requests',
      hint: 'Members who asked to be erased',
    },
    StaffProducts: {
      title: 'Products',
      hint: 'Packages, tours, departures and prices',
    },
    StaffLegs: {
      title: 'Trains and flights',
      hint: 'Timetables and seat allotments',
    },
    StaffAccommodations: {
      title: 'Hotels and inns',
      hint: 'Room plans and room allotments',
    },
    StaffDestinations: {
      title: 'Destinations',
      hint: 'Places and the regions that hold them',
    },
    StaffAreas: { title: 'Departure areas', hint: 'Where trips set out from' },
    StaffArticles: { title: 'Articles', hint: 'Write, schedule and publish' },
    StaffCoupons: { title: 'Coupons', hint: 'Discounts at each destination' },
  },
  list: {
    noMatch: 'Nothing matches',
    noMatchHint: 'Check the spelling, or search for less.',
    more: 'Show more',
  },
  form: {
    inJapanese: '{{label}} in Japanese',
    savedBy: 'Last saved by {{who}}, {{when}}',
    removeRow: 'Remove {{title}}',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered here has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    deleteTitle: 'Delete this?',
    deleteMessage: 'This can’t be undone.',
    deleted: 'Deleted',
    conflictTitle: 'Not saved yet: {{who}} changed this on {{when}}',
    conflictMessage:
      'The form now shows their version with your changes on top. Check it, then save again.',
    useTheirs: 'Drop my changes',
  },
  errors: {
    in_use:
      'This can’t be deleted, because bookings or other records refer to it.',
    already_exists: 'A record like this has just been saved. Check the list.',
  },
  problems: {
    changed_by_other: 'They changed this too. Saving again keeps your value.',
  },
};
