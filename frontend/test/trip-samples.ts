import { createHash } from 'node:crypto';

export const HANA = {
  id: 'user-hana',
  role: 'member',
  email: 'hana@example.com',
};
export const KEN = { id: 'user-ken', role: 'member', email: 'ken@example.com' };

export const sha256 = (bytes) =>
  createHash('sha256').update(bytes).digest('hex');

/** Stands for the image of the barcode with this id. */
export const imageOf = (barcodeId) =>
  new Uint8Array(Buffer.from(`\x89PNG ${barcodeId} `.repeat(8), 'latin1'));

export const flight = (changes = {}) => ({
  id: 'outbound',
  day: 1,
  kind: 'flight',
  title: 'Flight to Honolulu',
  detail: '',
  start: '2027-03-10T10:50:00.000Z',
  startZone: 'Asia/Tokyo',
  end: '2027-03-10T18:00:00.000Z',
  endZone: 'Pacific/Honolulu',
  fromName: 'Haneda',
  toName: 'Honolulu',
  airportIata: 'HND',
  arrivalIata: 'HNL',
  terminal: '3',
  serviceNumber: 'NH 186',
  checkInUrl: null,
  delayStatus: null,
  ...changes,
});

export const flightHome = (changes = {}) =>
  flight({
    id: 'return',
    day: 4,
    title: 'Flight home',
    start: '2027-03-13T23:30:00.000Z',
    startZone: 'Pacific/Honolulu',
    end: '2027-03-14T08:25:00.000Z',
    endZone: 'Asia/Tokyo',
    fromName: 'Honolulu',
    toName: 'Haneda',
    airportIata: 'HNL',
    arrivalIata: 'HND',
    serviceNumber: 'NH 185',
    ...changes,
  });

export const ticket = (id, barcodeId, changes = {}) => ({
  id,
  version: 1,
  bookingId: 'hawaii',
  itineraryItemId: 'outbound',
  travellerId: id,
  travellerName: `SATO ${id.toUpperCase()}`,
  ticketNumber: '2052401234567',
  reservationNumber: 'K7QX2M',
  seat: '23A',
  barcodeWithheld: [],
  addedByMember: false,
  checkInUrl: null,
  barcodeImageUrl: barcodeId && `/barcodes/${barcodeId}`,
  barcode: barcodeId && {
    id: barcodeId,
    format: 'Aztec',
    sha256: sha256(imageOf(barcodeId)),
    width: 1100,
    height: 1100,
    moduleSize: 20,
    isSample: false,
  },
  ...changes,
});

export const trip = (id, changes = {}) => ({
  id,
  number: 'AC3479XY',
  userId: HANA.id,
  channel: 'app',
  status: 'confirmed',
  adults: 2,
  children: 0,
  departureDate: '2027-03-10',
  startsAt: '2027-03-09T15:00:00.000Z',
  endsAt: '2027-03-14T15:00:00.000Z',
  product: {
    title: `Trip to ${id}`,
    market: 'overseas',
    type: 'flight_hotel',
    nights: 3,
    checkInDay: 1,
    pictureId: null,
    destinationName: id,
    companionEligible: false,
  },
  options: {},
  cancelledLegs: [],
  itinerary: [flight(), flightHome()],
  accommodations: [],
  travellers: [],
  tickets: [],
  withdrawnTickets: [],
  coupons: [],
  laterCoupons: [],
  contacts: [],
  companion: null,
  ...changes,
});
