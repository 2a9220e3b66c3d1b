import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';

export function TermsRow({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-document-outline"
      title={t('terms.statement')}
      subtitle={t('terms.rowHint')}
      onPress={() => navigation.navigate('TripTerms', { bookingId })}
    />
  );
}
