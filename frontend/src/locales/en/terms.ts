export const terms = {
  statement: 'Statement of terms',
  contractTitle: 'Statement of terms and contract',
  finalItinerary: 'Final itinerary',
  rowHint: 'Prints with the final itinerary',
  draftHint:
    'Please read it first. We hand it over in the app, where it stays on your trip to print or save.',
  version: 'Version {{version}}',
  edition: 'Version {{number}} ({{version}})',
  madeOn: 'Contract made {{when}}',
  changedOn: 'Changed {{when}}',
  agreedOn: 'Agreed in the app {{when}}',
  printedOn: 'As of {{when}}. Times below are local.',
  cancelled: 'Cancelled',
  none: 'No statement is stored for this booking. These are its cancellation terms; message us for the rest.',
  consent: {
    pay: 'By paying you agree to the statement of terms at the end of this page.',
    confirm:
      'By confirming you agree to the statement of terms at the end of this page.',
  },
  errors: {
    terms_changed:
      'The statement of terms has changed since it was shown. Please read the new one, then try again.',
  },
  missed: {
    title: 'With these times you will miss',
    hint: 'The price stays the same. Choose another train or flight to keep it.',
  },
};
