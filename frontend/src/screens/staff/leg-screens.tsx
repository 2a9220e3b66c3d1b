import { useNavigation } from '@react-navigation/native';
import {
  LEG_MODES,
  LegInputDto,
  type LegMode,
  EVERY_WEEKDAY,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../components/search/catalog-icons';
import { FilterChips } from '../../components/staff';
import {
  AllotmentBadge,
  CatalogForm,
  CatalogList,
  useAllotmentLink,
} from '../../components/staff/catalog';
import { LegFields } from '../../components/staff/catalog/leg-fields';
import { SoldTrips } from '../../components/staff/runs/sold-trips';
import { Badge, Icon, Row } from '../../components/ui';
import {
  useCatalogLabels,
  withCode,
} from '../../hooks/staff/use-catalog-labels';
import { useFormat } from '../../hooks/use-format';
import { staffLegs } from '../../services/staff/staff-catalog-service';
import {
  BLANK_LEG,
  theWayBack,
  withoutUnusedFields,
} from '../../utils/staff/leg-input';

/** Tells apart the same service before and after a timetable revision. */
function LegBadges({ leg }: { leg: LegInputDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstDate, lastDate, weekdays, hasAllotment } = leg;
  return (
    <Row wrap gap="xs">
      {firstDate && (
        <Badge
          label={t('staff.leg.runsFrom', { date: format.fullDate(firstDate) })}
        />
      )}
      {lastDate && (
        <Badge
          label={t('staff.leg.runsUntil', { date: format.fullDate(lastDate) })}
        />
      )}
      {weekdays.length < EVERY_WEEKDAY.length && (
        <Badge label={t('staff.leg.someDays')} />
      )}
      {hasAllotment && <AllotmentBadge />}
    </Row>
  );
}

export function LegsScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  const [mode, setMode] = useState<LegMode>();
  return (
    <CatalogList
      kind="leg"
      source={staffLegs}
      params={{ mode }}
      filters={
        <FilterChips
          value={mode}
          onChange={setMode}
          options={LEG_MODES.map((value) => ({
            value,
            label: t(`staff.product.legs.${value}`),
          }))}
        />
      }
      onShowAll={mode && (() => setMode(undefined))}
      rowOf={(leg) => ({
        ...withCode(labels.leg(leg), leg),
        leading: <Icon name={KIND_ICONS[leg.mode]} color="secondaryText" />,
        badges: <LegBadges leg={leg} />,
      })}
      onOpen={(id) => navigate('StaffLeg', { id })}
    />
  );
}

export function LegScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  const allotmentLink = useAllotmentLink('leg');
  return (
    <CatalogForm
      kind="leg"
      subtitle={(leg) => leg && labels.leg(leg).title}
      resource={staffLegs}
      dto={LegInputDto}
      blank={BLANK_LEG}
      tidy={withoutUnusedFields}
      links={(leg) => [
        allotmentLink(leg),
        {
          label: t('runs.link'),
          icon: 'account-group-outline',
          onPress: () => navigate('StaffRunDates', { legId: leg.id }),
        },
        {
          label: t('staff.stop.title'),
          icon: 'pause-circle-outline',
          onPress: () => navigate('StaffLegStop', { legId: leg.id }),
        },
      ]}
      deletedWithIt={(leg) => leg.hasAllotment && t('staff.allotment.goesToo')}
      copies={{
        same: {
          label: t('staff.form.copy'),
          icon: 'content-copy',
          changes: () => ({ code: null }),
        },
        back: {
          label: t('staff.leg.wayBack'),
          icon: 'swap-horizontal',
          changes: theWayBack,
        },
      }}
    >
      {({ form, record }) => (
        <>
          {record && <SoldTrips leg={record} />}
          <LegFields form={form} />
        </>
      )}
    </CatalogForm>
  );
}
