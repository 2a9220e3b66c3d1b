import {
  dateInZone,
  legMismatches,
  passDate,
  passFlightText,
  placePass,
  type OwnPassPlaceDto,
  type PassMismatch,
  type UnusedPassDto,
} from '@travel-booking/contract';
import type { Traveller } from '../../bookings/traveller.entity';
import { ApiError, invalidInput } from '../../common/api-error';
import type { ItineraryItem } from '../../itineraries/itinerary-item.entity';
import type { Barcode } from '../barcodes/barcode.entity';
import { parseBoardingPass } from '../barcodes/boarding-pass';

export interface PlacedCode {
  barcode: Barcode;
  item: ItineraryItem;
  travellerId: string;
}

interface Trip {
  /** At least one. */
  flights: ItineraryItem[];
  travellers: Traveller[];
}

function placeByChoice(
  barcodes: Barcode[],
  { flights, travellers }: Trip,
  { itineraryItemId, travellerId }: OwnPassPlaceDto,
): PlacedCode {
  if (barcodes.length > 1)
    throw new ApiError(
      422,
      'passes_unnamed',
      'The file holds several codes that name nobody. Add them one at a time.',
    );
  if (!itineraryItemId || !travellerId)
    throw new ApiError(
      422,
      'pass_unnamed',
      'The code names no traveller or flight. Send travellerId and itineraryItemId with it.',
    );
  const item = flights.find(({ id }) => id === itineraryItemId);
  if (!item) throw invalidInput({ itineraryItemId: 'choice' });
  if (!travellers.some(({ id }) => id === travellerId))
    throw invalidInput({ travellerId: 'choice' });
  return { barcode: barcodes[0], item, travellerId };
}

function mismatchRefusal({ differences, ...said }: UnusedPassDto): ApiError {
  const facts = differences.map((fact) => `${fact} ${said[fact]}`).join(', ');
  return new ApiError(
    409,
    'pass_mismatch',
    `The pass differs from this trip: ${facts}.`,
    {
      file: `pass_mismatch:${differences.join()}`,
      ...Object.fromEntries(
        differences.map((fact) => [fact, `on_pass:${said[fact]}`]),
      ),
    },
  );
}

/** Places a file's passes by the desk's rule. A member can't vouch for a difference, so such a pass is left unused. */
export function placeOwnPasses(
  barcodes: Barcode[],
  trip: Trip,
  choice: OwnPassPlaceDto,
): { placed: PlacedCode[]; unused: UnusedPassDto[] } {
  const placed = new Map<string, PlacedCode>();
  const unused: UnusedPassDto[] = [];
  for (const barcode of barcodes) {
    const pass = parseBoardingPass(barcode.payload);
    if (!pass) continue;
    for (const { leg, travellerId, itineraryItemId } of placePass(
      pass,
      trip.travellers,
      trip.flights,
    )) {
      const item = trip.flights.find(({ id }) => id === itineraryItemId);
      const differences: PassMismatch[] = item
        ? legMismatches(leg, item)
        : ['flight'];
      if (!travellerId) differences.unshift('name');
      if (item && travellerId && differences.length === 0) {
        placed.set(item.id + travellerId, { barcode, item, travellerId });
        continue;
      }
      const { start, startZone } = item ?? trip.flights[0];
      const date = passDate(leg, dateInZone(start, startZone));
      unused.push({
        name: pass.name,
        flight: passFlightText(leg),
        date,
        differences,
      });
    }
  }
  if (placed.size > 0) return { placed: [...placed.values()], unused };
  if (unused.length > 0) throw mismatchRefusal(unused[0]);
  return { placed: [placeByChoice(barcodes, trip, choice)], unused };
}
