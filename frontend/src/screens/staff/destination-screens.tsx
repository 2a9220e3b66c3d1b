import { useNavigation } from '@react-navigation/native';
import {
  AGENCY_ZONE,
  DestinationInputDto,
  type StaffDestinationDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import {
  BilingualField,
  CODE_INPUT,
  FieldRow,
  type FieldsProps,
  PLAIN_INPUT,
  RecordField,
  Thumbnail,
  useLabelled,
} from '../../components/staff';
import {
  CatalogForm,
  CatalogList,
  PictureIdField,
  WordsField,
} from '../../components/staff/catalog';
import { TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { staffDestinations } from '../../services/staff/staff-catalog-service';

const BLANK: DestinationInputDto = {
  ...new DestinationInputDto(),
  name: '',
  country: 'JP',
  region: '',
  timeZone: AGENCY_ZONE,
};

export function DestinationsScreen(): ReactElement {
  const { destination } = useCatalogLabels();
  const { navigate } = useNavigation();
  return (
    <CatalogList
      kind="destination"
      source={staffDestinations}
      onOpen={(id) => navigate('StaffDestination', { id })}
      rowOf={(place) => ({
        ...destination(place),
        leading: <Thumbnail picture={place.pictureId} />,
      })}
    />
  );
}

function Fields({ form }: FieldsProps<DestinationInputDto>): ReactElement {
  const field = useLabelled(form.control, 'destination');
  // What a place shares with the one that holds it is filled in, but for what was typed.
  const inherit = (parent: StaffDestinationDto | null): void => {
    for (const name of ['region', 'country', 'timeZone'] as const) {
      if (parent && form.getValues(name) === BLANK[name])
        form.setValue(name, parent[name], {
          shouldDirty: true,
          shouldValidate: true,
        });
    }
  };
  return (
    <>
      <BilingualField {...field('name')} />
      <WordsField {...field('aliases')} />
      <FieldRow>
        <RecordField
          {...field('parentId')}
          clearable
          source={staffDestinations}
          describe={useCatalogLabels().destination}
          onPicked={inherit}
        />
        <TextField {...field('region')} />
      </FieldRow>
      <FieldRow narrow>
        <TextField {...field('country')} {...CODE_INPUT} />
        <TextField {...field('timeZone')} {...PLAIN_INPUT} />
      </FieldRow>
      <PictureIdField {...field('pictureId')} />
    </>
  );
}

export function DestinationScreen(): ReactElement {
  return (
    <CatalogForm
      kind="destination"
      resource={staffDestinations}
      dto={DestinationInputDto}
      blank={BLANK}
    >
      {({ form }) => <Fields form={form} />}
    </CatalogForm>
  );
}
