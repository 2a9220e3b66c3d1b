import { useNavigation } from '@react-navigation/native';
import {
  AGENCY_ZONE,
  DestinationInputDto,
  type StaffDestinationDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  FieldRow,
  NEW_RECORD,
  RecordField,
  RecordForm,
  RecordList,
  RecordRow,
} from '../../components/staff';
import {
  PictureIdField,
  Thumbnail,
  WordsField,
} from '../../components/staff/catalog/catalog-fields';
import { TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { staffDestinations } from '../../services/staff-catalog-service';

const BLANK: DestinationInputDto = {
  ...new DestinationInputDto(),
  name: '',
  country: 'JP',
  region: '',
  timeZone: AGENCY_ZONE,
};

export function DestinationsScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const navigation = useNavigation();
  const open = (id: string): void =>
    navigation.navigate('StaffDestination', { id });
  return (
    <RecordList
      title={t('staff.menu.StaffDestinations.title')}
      source={staffDestinations}
      searchLabel={t('staff.list.searchByName')}
      add={{
        label: t('staff.destination.add'),
        onPress: () => open(NEW_RECORD),
      }}
      empty={{
        icon: 'map-marker-outline',
        title: t('staff.destination.none'),
        message: t('staff.destination.noneHint'),
      }}
      renderItem={(place) => (
        <RecordRow
          {...labels.destination(place)}
          leading={<Thumbnail pictureId={place.pictureId} />}
          onPress={() => open(place.id)}
        />
      )}
    />
  );
}

/** Fills in what a place shares with the one that holds it, but for what was typed. */
function inherit(
  form: UseFormReturn<DestinationInputDto>,
  parent: StaffDestinationDto,
): void {
  for (const field of ['region', 'country', 'timeZone'] as const) {
    if (form.getValues(field) === BLANK[field])
      form.setValue(field, parent[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
  }
}

export function DestinationScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { id } = useParams<'StaffDestination'>();
  return (
    <RecordForm
      title={t(
        id === NEW_RECORD ? 'staff.destination.add' : 'staff.destination.title',
      )}
      id={id}
      resource={staffDestinations}
      dto={DestinationInputDto}
      blank={BLANK}
    >
      {({ control, form }) => (
        <>
          <BilingualField
            control={control}
            name="name"
            label={t('staff.field.name')}
          />
          <WordsField
            control={control}
            name="aliases"
            label={t('staff.destination.aliases')}
            hint={t('staff.destination.aliasesHint')}
          />
          <FieldRow>
            <RecordField
              clearable
              control={control}
              name="parentId"
              label={t('staff.destination.parent')}
              hint={t('staff.destination.parentHint')}
              source={staffDestinations}
              describe={labels.destination}
              onPicked={(parent) => parent && inherit(form, parent)}
            />
            <TextField
              control={control}
              name="region"
              label={t('staff.destination.region')}
              hint={t('staff.destination.regionHint')}
            />
          </FieldRow>
          <FieldRow narrow>
            <TextField
              control={control}
              name="country"
              label={t('staff.destination.country')}
              hint={t('staff.destination.countryHint')}
              autoCapitalize="characters"
            />
            <TextField
              control={control}
              name="timeZone"
              label={t('staff.destination.timeZone')}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </FieldRow>
          <PictureIdField
            control={control}
            name="pictureId"
            label={t('staff.field.picture')}
          />
        </>
      )}
    </RecordForm>
  );
}
