import { useNavigation } from '@react-navigation/native';
import { AccommodationInputDto, FACILITIES } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  FieldRow,
  NEW_RECORD,
  RecordForm,
  RecordList,
  RecordRow,
} from '../../components/staff';
import {
  PictureIdField,
  Thumbnail,
  TicksField,
  TimeField,
} from '../../components/staff/catalog/catalog-fields';
import { Links } from '../../components/staff/links';
import { TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { staffAccommodations } from '../../services/staff-catalog-service';

const BLANK: AccommodationInputDto = {
  ...new AccommodationInputDto(),
  name: '',
  address: '',
  phone: '',
  checkInTime: '15:00',
};

export function AccommodationsScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const navigation = useNavigation();
  const open = (id: string): void =>
    navigation.navigate('StaffAccommodation', { id });
  return (
    <RecordList
      title={t('staff.menu.StaffAccommodations.title')}
      source={staffAccommodations}
      searchLabel={t('staff.accommodation.search')}
      add={{
        label: t('staff.accommodation.add'),
        onPress: () => open(NEW_RECORD),
      }}
      empty={{
        icon: 'bed-outline',
        title: t('staff.accommodation.none'),
        message: t('staff.accommodation.noneHint'),
      }}
      renderItem={(house) => (
        <RecordRow
          {...labels.accommodation(house)}
          leading={<Thumbnail pictureId={house.pictureId} />}
          onPress={() => open(house.id)}
        />
      )}
    />
  );
}

export function AccommodationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useParams<'StaffAccommodation'>();
  return (
    <RecordForm
      title={t(
        id === NEW_RECORD
          ? 'staff.accommodation.add'
          : 'staff.accommodation.title',
      )}
      id={id}
      resource={staffAccommodations}
      dto={AccommodationInputDto}
      blank={BLANK}
      onSaved={(saved) => navigation.setParams({ id: saved.id })}
    >
      {({ control, record }) => (
        <>
          {record && (
            <Links
              links={[
                {
                  label: t('staff.roomPlan.list'),
                  icon: 'bed-king-outline',
                  onPress: () =>
                    navigation.navigate('StaffRoomPlans', {
                      accommodationId: record.id,
                    }),
                },
              ]}
            />
          )}
          <BilingualField
            control={control}
            name="name"
            label={t('staff.field.name')}
          />
          <BilingualField
            control={control}
            name="address"
            label={t('staff.accommodation.address')}
          />
          <TextField
            control={control}
            name="phone"
            label={t('staff.field.phone')}
            inputMode="tel"
          />
          <FieldRow narrow>
            <TimeField
              control={control}
              name="checkInTime"
              label={t('staff.accommodation.checkInTime')}
            />
            <TimeField
              control={control}
              name="checkOutTime"
              label={t('staff.accommodation.checkOutTime')}
            />
          </FieldRow>
          <TicksField
            control={control}
            name="facilities"
            label={t('staff.accommodation.facilities')}
            options={FACILITIES.map((value) => ({
              value,
              label: t(`search.facility.${value}`),
            }))}
          />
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
