import { useNavigation } from '@react-navigation/native';
import { DepartureAreaInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  NEW_RECORD,
  RecordForm,
  RecordList,
  RecordRow,
} from '../../components/staff';
import { TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { staffAreas } from '../../services/staff-catalog-service';

const BLANK: DepartureAreaInputDto = {
  ...new DepartureAreaInputDto(),
  name: '',
};

export function AreasScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const navigation = useNavigation();
  const open = (id: string): void => navigation.navigate('StaffArea', { id });
  return (
    <RecordList
      title={t('staff.menu.StaffAreas.title')}
      source={staffAreas}
      searchLabel={t('staff.list.searchByName')}
      add={{ label: t('staff.area.add'), onPress: () => open(NEW_RECORD) }}
      empty={{
        icon: 'home-city-outline',
        title: t('staff.area.none'),
        message: t('staff.area.noneHint'),
      }}
      renderItem={(area) => (
        <RecordRow {...labels.named(area)} onPress={() => open(area.id)} />
      )}
    />
  );
}

export function AreaScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'StaffArea'>();
  return (
    <RecordForm
      title={t(id === NEW_RECORD ? 'staff.area.add' : 'staff.area.title')}
      id={id}
      resource={staffAreas}
      dto={DepartureAreaInputDto}
      blank={BLANK}
    >
      {({ control }) => (
        <>
          <BilingualField
            control={control}
            name="name"
            label={t('staff.field.name')}
          />
          <TextField
            control={control}
            name="position"
            label={t('staff.area.position')}
            hint={t('staff.area.positionHint')}
            inputMode="numeric"
          />
        </>
      )}
    </RecordForm>
  );
}
