import { useNavigation } from '@react-navigation/native';
import { MEAL_PLANS, RoomPlanInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  NEW_RECORD,
  RecordForm,
  RecordList,
  RecordRow,
} from '../../components/staff';
import { Links } from '../../components/staff/links';
import {
  Badge,
  ChipsField,
  SwitchField,
  Text,
  TextField,
} from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/use-staff-records';
import {
  staffAccommodations,
  staffRoomPlans,
} from '../../services/staff-catalog-service';

function HouseName({ id }: { id: string }): ReactElement {
  const labels = useCatalogLabels();
  const house = useStaffRecord(staffAccommodations, id).data;
  return (
    <Text color="secondaryText">{house && labels.named(house).title}</Text>
  );
}

export function RoomPlansScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const navigation = useNavigation();
  const { accommodationId } = useParams<'StaffRoomPlans'>();
  const open = (id: string): void =>
    navigation.navigate('StaffRoomPlan', { accommodationId, id });
  return (
    <RecordList
      title={t('staff.roomPlan.list')}
      source={staffRoomPlans}
      params={{ accommodationId }}
      searchLabel={t('staff.list.searchByName')}
      add={{ label: t('staff.roomPlan.add'), onPress: () => open(NEW_RECORD) }}
      filters={<HouseName id={accommodationId} />}
      empty={{
        icon: 'bed-king-outline',
        title: t('staff.roomPlan.none'),
        message: t('staff.roomPlan.noneHint'),
      }}
      renderItem={(plan) => (
        <RecordRow
          {...labels.roomPlan(plan)}
          badges={
            plan.hasAllotment && <Badge label={t('staff.allotment.badge')} />
          }
          onPress={() => open(plan.id)}
        />
      )}
    />
  );
}

export function RoomPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accommodationId, id } = useParams<'StaffRoomPlan'>();
  return (
    <RecordForm
      title={t(
        id === NEW_RECORD ? 'staff.roomPlan.add' : 'staff.roomPlan.title',
      )}
      id={id}
      resource={staffRoomPlans}
      dto={RoomPlanInputDto}
      blank={{
        ...new RoomPlanInputDto(),
        accommodationId,
        name: '',
        meals: 'breakfast',
        sleeps: 2,
      }}
      onSaved={(saved) => navigation.setParams({ id: saved.id })}
    >
      {({ control, record }) => (
        <>
          <HouseName id={accommodationId} />
          {record?.hasAllotment && (
            <Links
              links={[
                {
                  label: t('staff.allotment.title.room'),
                  icon: 'calendar-month-outline',
                  onPress: () =>
                    navigation.navigate('StaffAllotments', {
                      kind: 'room',
                      ownerId: record.id,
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
            name="description"
            label={t('staff.field.description')}
            multiline
          />
          <ChipsField
            control={control}
            name="meals"
            label={t('staff.roomPlan.meals')}
            options={MEAL_PLANS.map((value) => ({
              value,
              label: t(`search.meals.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="sleeps"
            label={t('staff.roomPlan.sleeps')}
            hint={t('staff.roomPlan.sleepsHint')}
            inputMode="numeric"
          />
          <SwitchField
            control={control}
            name="hasAllotment"
            label={t('staff.allotment.has')}
            hint={t('staff.allotment.hasHint')}
          />
        </>
      )}
    </RecordForm>
  );
}
