import { useNavigation } from '@react-navigation/native';
import { AllotmentInputDto, AllotmentRangeDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_RECORD, RecordForm, RecordRow } from '../../components/staff';
import { DatedList } from '../../components/staff/catalog/dated-list';
import { RangeForm } from '../../components/staff/catalog/range-form';
import { StockLeft } from '../../components/staff/stock-left';
import { DateField, Text, TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useFormat } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/use-staff-records';
import {
  type AllotmentKind,
  staffAllotments,
  staffLegs,
  staffRoomPlans,
} from '../../services/staff-catalog-service';

interface AllotmentOwner {
  kind: AllotmentKind;
  ownerId: string;
  owner: string | undefined;
  stock: (typeof staffAllotments)[AllotmentKind];
}

function useAllotmentOwner(): AllotmentOwner {
  const labels = useCatalogLabels();
  const { kind: asked, ownerId } = useParams<'StaffAllotments'>();
  const kind = asked === 'leg' ? 'leg' : 'room';
  const leg = useStaffRecord(staffLegs, kind === 'leg' ? ownerId : null).data;
  const plan = useStaffRecord(
    staffRoomPlans,
    kind === 'room' ? ownerId : null,
  ).data;
  const label = leg ? labels.leg(leg) : plan && labels.roomPlan(plan);
  return {
    kind,
    ownerId,
    owner: label && `${label.title} · ${label.subtitle}`,
    stock: staffAllotments[kind],
  };
}

export function AllotmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, ownerId, owner, stock } = useAllotmentOwner();
  const open = (id: string): void =>
    navigation.navigate('StaffAllotment', { kind, ownerId, id });
  return (
    <DatedList
      title={t(`staff.allotment.title.${kind}`)}
      owner={owner}
      source={stock}
      params={{ ownerId }}
      onAddRange={() =>
        navigation.navigate('StaffAllotmentRange', { kind, ownerId })
      }
      onAddDay={() => open(NEW_RECORD)}
      empty={{
        icon: 'calendar-month-outline',
        title: t('staff.allotment.none'),
        message: t('staff.allotment.noneHint'),
      }}
      renderItem={(day) => (
        <RecordRow
          title={format.fullDate(day.date)}
          trailing={<StockLeft {...day} />}
          onPress={() => open(day.id)}
        />
      )}
    />
  );
}

export function AllotmentScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, ownerId, owner, stock } = useAllotmentOwner();
  const { id } = useParams<'StaffAllotment'>();
  return (
    <RecordForm
      title={t(`staff.allotment.title.${kind}`)}
      id={id}
      resource={stock}
      dto={AllotmentInputDto}
      blank={{ ownerId, date: '', total: undefined }}
    >
      {({ control, record }) => (
        <>
          <Text color="secondaryText">{owner}</Text>
          {record ? (
            <Text variant="heading">{format.fullDate(record.date)}</Text>
          ) : (
            <DateField
              control={control}
              name="date"
              label={t('staff.field.date')}
            />
          )}
          <TextField
            control={control}
            name="total"
            label={t(`staff.allotment.total.${kind}`)}
            hint={
              record &&
              t('staff.stock.taken', { held: record.held, sold: record.sold })
            }
            inputMode="numeric"
          />
        </>
      )}
    </RecordForm>
  );
}

export function AllotmentRangeScreen(): ReactElement {
  const { t } = useTranslation();
  const { kind, ownerId, owner, stock } = useAllotmentOwner();
  return (
    <RangeForm
      owner={owner}
      stock={stock}
      dto={AllotmentRangeDto}
      blank={{ ownerId, total: undefined }}
    >
      {(control) => (
        <TextField
          control={control}
          name="total"
          label={t(`staff.allotment.total.${kind}`)}
          inputMode="numeric"
        />
      )}
    </RangeForm>
  );
}
