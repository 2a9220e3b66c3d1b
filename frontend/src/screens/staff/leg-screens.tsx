import { useNavigation } from '@react-navigation/native';
import { LEG_MODES, LegInputDto, type LegMode } from '@travel-booking/contract';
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
import { Icon } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { staffLegs } from '../../services/staff/staff-catalog-service';
import {
  BLANK_LEG,
  theWayBack,
  withoutUnusedFields,
} from '../../utils/staff/leg-input';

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
        ...labels.leg(leg),
        leading: <Icon name={KIND_ICONS[leg.mode]} color="secondaryText" />,
        badges: leg.hasAllotment && <AllotmentBadge />,
      })}
      onOpen={(id) => navigate('StaffLeg', { id })}
    />
  );
}

export function LegScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const allotmentLink = useAllotmentLink('leg');
  return (
    <CatalogForm
      kind="leg"
      subtitle={(leg) => leg && labels.leg(leg).title}
      resource={staffLegs}
      dto={LegInputDto}
      blank={BLANK_LEG}
      tidy={withoutUnusedFields}
      links={(leg) => [allotmentLink(leg)]}
      copies={{
        same: { label: t('staff.form.copy'), icon: 'content-copy' },
        back: {
          label: t('staff.leg.wayBack'),
          icon: 'swap-horizontal',
          changes: theWayBack,
        },
      }}
    >
      {({ form }) => <LegFields form={form} />}
    </CatalogForm>
  );
}
