import {
  ItineraryInputDto,
  toItineraryInput,
  type TripDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  ListError,
  RecordForm,
  RepeatingRows,
} from '../../components/staff';
import { ItemCard } from '../../components/ticketing/item-card';
import { bookingLine } from '../../components/ticketing/leg-text';
import { TripGate } from '../../components/ticketing/trip-gate';
import { Button, Column, Section, TextField } from '../../components/ui';
import { useParams } from '../../hooks/use-navigation';
import { itineraryOf } from '../../services/ticketing/ticketing-service';

interface PartProps {
  form: UseFormReturn<ItineraryInputDto>;
  trip: TripDto;
}

const NO_FLIGHT = {
  airportIata: null,
  arrivalIata: null,
  carrierCode: null,
  checkInUrl: null,
};

/** Only a flight's form shows its codes, so a mistake left in them must not hold up another kind. */
function withoutUnusedFields(typed: ItineraryInputDto): ItineraryInputDto {
  const items = typed.items.map((item) =>
    item.kind === 'flight' ? item : { ...item, ...NO_FLIGHT },
  );
  return { ...typed, items };
}

function Items({ form, trip }: PartProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'items',
  });
  const add = (): void =>
    append(
      {
        kind: 'activity',
        title: '',
        startDate: trip.departureDate,
        startTime: '',
      },
      // The focus brings the new item into view, at the foot of a long list.
      { focusName: `items.${fields.length}.title` },
    );
  return (
    <Section
      title={t('staff.outline.heading')}
      hint={t('ticketing.itinerary.hint')}
    >
      <Column gap="sm">
        {fields.map(({ id }, index) => (
          <ItemCard
            key={id}
            form={form}
            index={index}
            trip={trip}
            onRemove={() => remove(index)}
          />
        ))}
      </Column>
      <ListError control={form.control} name="items" />
      <Button
        variant="outline"
        icon="plus"
        label={t('ticketing.itinerary.addItem')}
        onPress={add}
      />
    </Section>
  );
}

function Contacts({
  form: { control },
}: Pick<PartProps, 'form'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section
      title={t('ticketing.contacts.title')}
      hint={t('ticketing.contacts.hint')}
    >
      <RepeatingRows
        control={control}
        name="contacts"
        rowTitle={(position) => t('ticketing.contacts.row', { position })}
        addLabel={t('ticketing.contacts.add')}
        newRow={() => ({ label: '', phone: '' })}
      >
        {(index) => (
          <>
            <BilingualField
              control={control}
              name={`contacts.${index}.label`}
              label={t('ticketing.contacts.label')}
            />
            <TextField
              control={control}
              name={`contacts.${index}.phone`}
              label={t('ticketing.contacts.phone')}
              inputMode="tel"
            />
            <BilingualField
              control={control}
              name={`contacts.${index}.hours`}
              label={t('ticketing.contacts.hours')}
            />
          </>
        )}
      </RepeatingRows>
    </Section>
  );
}

export function StaffItineraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = useParams<'StaffItinerary'>();
  const title = t('ticketing.itinerary.title');
  return (
    <TripGate title={title} bookingId={bookingId}>
      {({ trip }) => (
        <RecordForm
          permanent
          title={title}
          subtitle={() => bookingLine(trip)}
          id={bookingId}
          resource={itineraryOf(bookingId)}
          dto={ItineraryInputDto}
          blank={{ items: [], contacts: [] }}
          toValues={toItineraryInput}
          tidy={withoutUnusedFields}
          warningOf={({ outsideBlocks }) =>
            outsideBlocks && t('runs.editor.outsideBlocks')
          }
        >
          {({ form }) => (
            <>
              <Items form={form} trip={trip} />
              {trip.product.market === 'overseas' && <Contacts form={form} />}
            </>
          )}
        </RecordForm>
      )}
    </TripGate>
  );
}
