import {
  type LegChoiceInputDto,
  type LegDirection,
  type LegMode,
  localized,
  type StaffLegDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { useLocale } from '../../../hooks/use-format';
import { useStaffRecord } from '../../../hooks/staff/use-staff-records';
import { staffLegs } from '../../../services/staff/staff-catalog-service';
import { theWayBack } from '../../../utils/staff/leg-input';
import { FilterChips } from '../list-tools';
import { RecordSheet } from '../record-picker';
import { useMakeFirst } from './product-choice';

interface AddLegSheetProps {
  mode: LegMode;
  direction: LegDirection;
  /** What the product offers so far, both ways. */
  offered: LegChoiceInputDto[];
  onPick: (leg: StaffLegDto) => void;
  onClose: () => void;
}

/** Once a product has a leg, the list starts with the others between the same two places. */
export function AddLegSheet({
  mode,
  direction,
  offered,
  ...sheet
}: AddLegSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const makeFirst = useMakeFirst();
  const [filter, setFilter] = useState<'route' | undefined>('route');
  const sameWay = offered.filter((leg) => leg.direction === direction);
  const guide = useStaffRecord(
    staffLegs,
    (sameWay[0] ?? offered[0])?.legId,
  ).data;
  const route =
    guide && (sameWay.length > 0 ? guide : { ...guide, ...theWayBack(guide) });
  const isNarrowed = route && filter;
  return (
    <RecordSheet
      {...sheet}
      title={t(`staff.product.addLeg.${mode}.${direction}`)}
      source={staffLegs}
      params={{
        mode,
        ...(isNarrowed && { fromName: route.fromName, toName: route.toName }),
      }}
      filters={
        route && (
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={[
              {
                value: 'route',
                label: `${localized(route, 'fromName', locale)} → ${localized(route, 'toName', locale)}`,
              },
            ]}
          />
        )
      }
      taken={sameWay.map(({ legId }) => legId)}
      describe={useCatalogLabels().leg}
      emptyHint={isNarrowed ? t('staff.product.noneOnRoute') : makeFirst('leg')}
    />
  );
}
