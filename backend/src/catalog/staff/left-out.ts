import type {
  AccommodationInputDto,
  LegInputDto,
  ProductInputDto,
  RoomPlanInputDto,
} from '@travel-booking/contract';

// A caller that follows the first release's API sends whole records without the fields
// that came later. Those keep what is stored, where their defaults would wipe it.

/** Gives the stored values that an edit is to keep. `sent` is its body, before any default is filled in. */
type Keeper<Input> = (
  sent: Partial<Input>,
  stored: Input,
  edit: Input,
) => Partial<Input>;

function keeping<Input>(...fields: (keyof Input)[]): Keeper<Input> {
  return (sent, stored) =>
    Object.fromEntries(
      fields
        .filter((field) => sent[field] === undefined)
        .map((field) => [field, stored[field]]),
    ) as Partial<Input>;
}

export const keptOfAccommodation = keeping<AccommodationInputDto>(
  'description',
  'descriptionJa',
  'access',
  'accessJa',
  'paidOnSpot',
  'paidOnSpotJa',
  'pictureIds',
);

export const keptOfRoomPlan = keeping<RoomPlanInputDto>(
  'pictureIds',
  'sameRoomAsId',
);

export const keptOfLeg = keeping<LegInputDto>(
  'stops',
  'firstDate',
  'lastDate',
  'weekdays',
);

const keptTerms = keeping<ProductInputDto>(
  'infantAgeLimit',
  'infantsPerAdult',
  'returnWithinDays',
  'ticketDelivery',
  'ticketDaysBefore',
  'priceIncludes',
  'priceIncludesJa',
  'priceExcludes',
  'priceExcludesJa',
  'minimumParty',
  'escort',
);

export const keptOfProduct: Keeper<ProductInputDto> = (sent, stored, edit) => ({
  ...keptTerms(sent, stored, edit),
  roomPlans: edit.roomPlans.map((plan, index) => {
    const before = stored.roomPlans.find(
      ({ roomPlanId }) => roomPlanId === plan.roomPlanId,
    );
    return before && !sent.roomPlans?.[index].amountsByGuests
      ? { ...plan, amountsByGuests: before.amountsByGuests }
      : plan;
  }),
});
