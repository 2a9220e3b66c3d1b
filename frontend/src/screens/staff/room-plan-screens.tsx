import { useNavigation } from '@react-navigation/native';
import { MEAL_PLANS, RoomPlanInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  type FieldsProps,
  NumberField,
  useLabelled,
} from '../../components/staff';
import {
  AllotmentBadge,
  CatalogForm,
  CatalogList,
  useAllotmentLink,
} from '../../components/staff/catalog';
import { ChipsField, SwitchField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import {
  staffAccommodations,
  staffRoomPlans,
} from '../../services/staff/staff-catalog-service';

const BLANK: Partial<RoomPlanInputDto> = {
  ...new RoomPlanInputDto(),
  name: '',
  meals: 'breakfast',
  sleeps: 2,
};

function useHouse(): { accommodationId: string; name: string | undefined } {
  const { named } = useCatalogLabels();
  const { accommodationId } = useParams<'StaffRoomPlans'>();
  const house = useStaffRecord(staffAccommodations, accommodationId).data;
  return { accommodationId, name: house && named(house).title };
}

export function RoomPlansScreen(): ReactElement {
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  const { accommodationId, name } = useHouse();
  return (
    <CatalogList
      kind="roomPlan"
      subtitle={name}
      source={staffRoomPlans}
      params={{ accommodationId }}
      rowOf={(plan) => ({
        ...labels.roomPlan(plan),
        badges: plan.hasAllotment && <AllotmentBadge />,
      })}
      onOpen={(id) => navigate('StaffRoomPlan', { accommodationId, id })}
    />
  );
}

function Fields({ form }: FieldsProps<RoomPlanInputDto>): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(form.control, 'roomPlan');
  return (
    <>
      <BilingualField {...field('name')} />
      <BilingualField {...field('description')} multiline />
      <ChipsField
        {...field('meals')}
        options={MEAL_PLANS.map((value) => ({
          value,
          label: t(`search.meals.${value}`),
        }))}
      />
      <NumberField {...field('sleeps')} />
      <SwitchField {...field('hasAllotment')} />
    </>
  );
}

export function RoomPlanScreen(): ReactElement {
  const { accommodationId, name } = useHouse();
  const allotmentLink = useAllotmentLink('room');
  return (
    <CatalogForm
      kind="roomPlan"
      subtitle={() => name}
      resource={staffRoomPlans}
      dto={RoomPlanInputDto}
      blank={{ ...BLANK, accommodationId }}
      links={(plan) => [allotmentLink(plan)]}
    >
      {({ form }) => <Fields form={form} />}
    </CatalogForm>
  );
}
