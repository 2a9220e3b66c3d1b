import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AllotmentKind } from '../../../services/staff/staff-catalog-service';
import { Badge } from '../../ui';
import type { Link } from '../links';

export function AllotmentBadge({
  isShared,
}: {
  isShared?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(isShared ? 'staff.allotment.shared' : 'staff.allotment.badge')}
    />
  );
}

/** Leads from a train, a flight or a room plan to its allotment, if it has one. */
export function useAllotmentLink(
  kind: AllotmentKind,
): (owner: { id: string; hasAllotment: boolean }) => Link | false {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return ({ id: ownerId, hasAllotment }) =>
    hasAllotment && {
      label: t(`staff.allotment.title.${kind}`),
      icon: 'calendar-month-outline',
      onPress: () => navigate('StaffAllotments', { kind, ownerId }),
    };
}
