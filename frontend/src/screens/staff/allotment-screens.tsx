import { useNavigation } from '@react-navigation/native';
import {
  AllotmentInputDto,
  AllotmentRangeDto,
  type StaffAllotmentDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Stock,
  StockDayForm,
  StockList,
  StockRangeForm,
} from '../../components/staff/stock';
import { TextField } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import {
  type AllotmentKind,
  staffAllotments,
  staffLegs,
  staffRoomPlans,
} from '../../services/staff/staff-catalog-service';

function useOwnerName(kind: AllotmentKind, id: string): string | undefined {
  const labels = useCatalogLabels();
  const leg = useStaffRecord(staffLegs, kind === 'leg' ? id : null).data;
  const plan = useStaffRecord(staffRoomPlans, kind === 'room' ? id : null).data;
  return (leg ? labels.leg(leg) : plan && labels.roomPlan(plan))?.title;
}

function useAllotment(): Stock<
  StaffAllotmentDto,
  Omit<AllotmentInputDto, 'date'>
> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { kind: asked, ownerId } = useParams<'StaffAllotments'>();
  const kind = asked === 'leg' ? 'leg' : 'room';
  const title = t(`staff.allotment.title.${kind}`);
  return {
    resource: staffAllotments[kind],
    dayDto: AllotmentInputDto,
    rangeDto: AllotmentRangeDto,
    ownerField: { ownerId },
    ownerName: useOwnerName(kind, ownerId),
    words: {
      list: title,
      day: title,
      none: t('staff.allotment.none'),
      noneHint: t('staff.allotment.noneHint'),
    },
    blank: { total: undefined },
    renderAmounts: (control, takenHint) => (
      <TextField
        control={control}
        name="total"
        label={t(`staff.allotment.total.${kind}`)}
        hint={takenHint}
        inputMode="numeric"
      />
    ),
    countsOf: ({ total, held, sold }) => ({ total, held, sold }),
    openDay: (id) => navigate('StaffAllotment', { kind, ownerId, id }),
    openRange: () => navigate('StaffAllotmentRange', { kind, ownerId }),
  };
}

export function AllotmentsScreen(): ReactElement {
  return <StockList stock={useAllotment()} />;
}

export function AllotmentScreen(): ReactElement {
  return <StockDayForm stock={useAllotment()} />;
}

export function AllotmentRangeScreen(): ReactElement {
  return <StockRangeForm stock={useAllotment()} />;
}
