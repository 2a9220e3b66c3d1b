export const sheets = {
  which: 'Sheet',
  names: {
    departures: 'Prices and seats',
    legs: 'Trains and flights',
    'leg-allotments': 'Seat allotments',
    'room-allotments': 'Room allotments',
  },
  export: 'Export',
  exportHint: 'Edit the file, add rows to it, and import it below.',
  owner: {
    productId: 'Product',
    legId: 'Train or flight',
    accommodationId: 'Hotel or inn',
    all: 'Leave empty for all.',
  },
  from: 'From',
  to: 'To',
  toOptional: 'To (optional)',
  month: 'Month',
  download: { xlsx: 'Download Excel', csv: 'Download CSV' },
  import: 'Import',
  importHint:
    'Excel or CSV. You see a preview first. Rows and columns that you leave out stay as they are.',
  choose: 'Choose a file',
  chooseAgain: 'Choose a file again',
  progress: {
    sending: 'Sending the file… {{percent}}%',
    waiting: 'Waiting for the server…',
    reading: 'Reading the file…',
    checking: 'Checking rows… {{done}} of {{rows}}',
    storing: 'Storing rows… {{rows}} in all',
  },
  counts: {
    created: '{{rows}} new',
    updated: '{{rows}} changed',
    unchanged: '{{rows}} unchanged',
  },
  ignored:
    'These columns are not part of this sheet, and are left out: {{columns}}',
  notYetStored: 'This is a preview. Nothing is stored yet.',
  unsure:
    'The rows were stored either all or not at all. It is safe to apply again.',
  apply_one: 'Apply {{rows}} row',
  apply_other: 'Apply {{rows}} rows',
  stored_one: '{{rows}} row was stored.',
  stored_other: '{{rows}} rows were stored.',
  alreadyStored: 'Everything in this file is already stored.',
  noRows: 'This file has no rows below its header.',
  nothingStored: 'Nothing was stored',
  mendAndChoose: 'Mend the problems below, and choose the file again.',
  problemsTitle: 'Problems',
  changesTitle: 'Changes',
  firstOf: 'The first {{shown}} of {{rows}}',
  row: 'Row {{row}}',
  isNew: 'New',
  emptyCell: '(empty)',
  reports: {
    which: 'List',
    none: 'There are no paid bookings on these dates.',
    rooms: {
      name: 'Rooms by night',
      choose: 'Choose a hotel or inn, and the nights.',
      hint: 'One row for each room on each night. Paid bookings only.',
    },
    passengers: {
      name: 'Passengers',
      choose: 'Choose a train or flight, and the dates.',
      hint: 'One row for each traveller, infants included. Paid bookings only.',
    },
    sales: {
      name: 'Sales by month',
      hint: 'Sales + fees + refunds = payments. Each counts on the day it happened in Japan, so a cancellation lowers the sales of its own month.',
    },
  },
  errors: {
    sheet_too_large: 'That file is over 15 MB. Split it, or save it as .xlsx.',
    sheet_too_many_rows: 'That file has more than 200,000 rows. Split it.',
    sheet_unpacks_too_large:
      'That workbook holds too much. Remove its other worksheets, or save it as CSV.',
    sheet_unreadable:
      'That file can’t be read. Save it as .xlsx with no password, or as CSV in UTF-8 or Shift_JIS.',
    sheet_export_too_large:
      'That would be over 200,000 rows or 15 MB. Choose fewer dates, or one record.',
    report_too_long: 'That list is too long. Choose fewer dates.',
  },
};
