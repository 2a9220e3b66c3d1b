import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import {
  staffAccommodations,
  staffLegs,
  staffProductTitles,
} from '../../../services/staff/staff-catalog-service';
import { RecordPicker } from '../record-picker';

export type OwnerField = 'productId' | 'legId' | 'accommodationId';

interface OwnerPickerProps {
  field: OwnerField;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
  /** Left empty, it means all of them. */
  optional?: boolean;
}

/** Chooses whose rows a sheet or a list has. */
export function OwnerPicker({
  field,
  value,
  onChange,
  optional,
}: OwnerPickerProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const props = {
    label: t(`sheets.owner.${field}`),
    hint: optional ? t('sheets.owner.all') : undefined,
    clearable: optional,
    value,
    onChange: (record: { id: string } | null) => onChange(record?.id),
  };
  if (field === 'productId')
    return (
      <RecordPicker
        {...props}
        source={staffProductTitles}
        describe={labels.product}
      />
    );
  if (field === 'legId')
    return <RecordPicker {...props} source={staffLegs} describe={labels.leg} />;
  return (
    <RecordPicker
      {...props}
      source={staffAccommodations}
      describe={labels.accommodation}
    />
  );
}
