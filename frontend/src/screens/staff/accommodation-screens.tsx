import { useNavigation } from '@react-navigation/native';
import { AccommodationInputDto, FACILITIES } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  FieldRow,
  type FieldsProps,
  Thumbnail,
  TimeField,
  useLabelled,
} from '../../components/staff';
import {
  CatalogForm,
  CatalogList,
  GalleryField,
  PictureIdField,
  TicksField,
} from '../../components/staff/catalog';
import { Section, TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { staffAccommodations } from '../../services/staff/staff-catalog-service';

const BLANK: AccommodationInputDto = {
  ...new AccommodationInputDto(),
  name: '',
  address: '',
  phone: '',
  checkInTime: '15:00',
};

export function AccommodationsScreen(): ReactElement {
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  return (
    <CatalogList
      kind="accommodation"
      source={staffAccommodations}
      rowOf={(house) => ({
        ...labels.accommodation(house),
        leading: <Thumbnail picture={house.pictureId} />,
      })}
      onOpen={(id) => navigate('StaffAccommodation', { id })}
    />
  );
}

function Fields({ form }: FieldsProps<AccommodationInputDto>): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(form.control, 'accommodation');
  return (
    <>
      <BilingualField {...field('name')} />
      <BilingualField {...field('address')} long />
      <BilingualField {...field('access')} long />
      <BilingualField {...field('description')} multiline />
      <TextField {...field('phone')} inputMode="tel" />
      <FieldRow narrow>
        <TimeField {...field('checkInTime')} />
        <TimeField {...field('checkOutTime')} />
      </FieldRow>
      <TicksField
        {...field('facilities')}
        options={FACILITIES.map((value) => ({
          value,
          label: t(`search.facility.${value}`),
        }))}
      />
      <BilingualField {...field('paidOnSpot')} multiline />
      <PictureIdField {...field('pictureId')} />
      <Section title={t('staff.accommodation.gallery')}>
        <GalleryField
          control={form.control}
          name="pictureIds"
          hasCover={false}
        />
      </Section>
    </>
  );
}

export function AccommodationScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <CatalogForm
      kind="accommodation"
      resource={staffAccommodations}
      dto={AccommodationInputDto}
      blank={BLANK}
      links={({ id: accommodationId }) => [
        {
          label: t('staff.roomPlan.list'),
          icon: 'bed-king-outline',
          onPress: () => navigate('StaffRoomPlans', { accommodationId }),
        },
        {
          label: t('staff.stop.title'),
          icon: 'pause-circle-outline',
          onPress: () =>
            navigate('StaffAccommodationStop', { accommodationId }),
        },
      ]}
    >
      {({ form }) => <Fields form={form} />}
    </CatalogForm>
  );
}
