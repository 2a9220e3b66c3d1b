import { useNavigation } from '@react-navigation/native';
import { MEAL_PLANS, RoomPlanInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  CODE_INPUT,
  FieldRow,
  type FieldsProps,
  NumberField,
  RecordField,
  useLabelled,
} from '../../components/staff';
import {
  AllotmentBadge,
  CatalogForm,
  CatalogList,
  GalleryField,
  useAllotmentLink,
} from '../../components/staff/catalog';
import {
  ChipsField,
  Section,
  SwitchField,
  TextField,
} from '../../components/ui';
import {
  useCatalogLabels,
  withCode,
} from '../../hooks/staff/use-catalog-labels';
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
        ...withCode(labels.roomPlan(plan), plan),
        badges: plan.hasAllotment && (
          <AllotmentBadge isShared={plan.sameRoomAsId !== null} />
        ),
      })}
      onOpen={(id) => navigate('StaffRoomPlan', { accommodationId, id })}
    />
  );
}

function Fields({ form }: FieldsProps<RoomPlanInputDto>): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(form.control, 'roomPlan');
  const { id, accommodationId } = useParams<'StaffRoomPlan'>();
  const sharesRooms = useWatch({ control: form.control, name: 'sameRoomAsId' });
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
      <FieldRow>
        <NumberField {...field('sleeps')} />
        <TextField {...field('code')} {...CODE_INPUT} />
      </FieldRow>
      <RecordField
        {...field('sameRoomAsId')}
        clearable
        source={staffRoomPlans}
        params={{ accommodationId }}
        taken={[id]}
        describe={useCatalogLabels().roomPlan}
      />
      {!sharesRooms && <SwitchField {...field('hasAllotment')} />}
      <Section title={t('staff.product.pictures')}>
        <GalleryField control={form.control} name="pictureIds" />
      </Section>
    </>
  );
}

export function RoomPlanScreen(): ReactElement {
  const { t } = useTranslation();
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
      deletedWithIt={(plan) =>
        plan.hasAllotment && !plan.sameRoomAsId && t('staff.allotment.goesToo')
      }
      copies={{
        same: {
          label: t('staff.roomPlan.otherMeals'),
          icon: 'silverware-fork-knife',
          changes: (plan, id) => ({
            code: null,
            sameRoomAsId: plan.sameRoomAsId ?? id,
          }),
        },
      }}
    >
      {({ form }) => <Fields form={form} />}
    </CatalogForm>
  );
}
