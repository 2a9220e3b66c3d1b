import { useNavigation } from '@react-navigation/native';
import { DepartureAreaInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import {
  BilingualField,
  type FieldsProps,
  NumberField,
  useLabelled,
} from '../../components/staff';
import { CatalogForm, CatalogList } from '../../components/staff/catalog';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { staffAreas } from '../../services/staff/staff-catalog-service';

export function AreasScreen(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <CatalogList
      kind="area"
      source={staffAreas}
      rowOf={useCatalogLabels().named}
      onOpen={(id) => navigate('StaffArea', { id })}
    />
  );
}

function Fields({ form }: FieldsProps<DepartureAreaInputDto>): ReactElement {
  const field = useLabelled(form.control, 'area');
  return (
    <>
      <BilingualField {...field('name')} />
      <NumberField {...field('position')} />
    </>
  );
}

export function AreaScreen(): ReactElement {
  return (
    <CatalogForm
      kind="area"
      resource={staffAreas}
      dto={DepartureAreaInputDto}
      blank={{ ...new DepartureAreaInputDto(), name: '' }}
    >
      {({ form }) => <Fields form={form} />}
    </CatalogForm>
  );
}
