import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { firstOnSale } from '../../hooks/search/use-catalog';
import { useCatalogText } from '../../hooks/use-catalog-text';
import {
  clearRecentSearches,
  useSearchStore,
} from '../../stores/search/search.store';
import { spacing } from '../../styles';
import { readSearch } from '../../utils/search/trip-search';
import { Card, Icon, Row, Section, Text } from '../ui';
import { SidewaysRow } from './sideways-row';

/** One tap repeats a search; one whose dates have passed comes back with new ones. */
export function RecentSearches(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useCatalogText();
  const recent = useSearchStore((state) => state.recent);
  if (recent.length === 0) return null;
  return (
    <Section
      title={t('search.recent.title')}
      action={{
        label: t('common.clear'),
        accessibilityLabel: t('search.recent.clear'),
        onPress: clearRecentSearches,
      }}
    >
      <SidewaysRow>
        {recent.map((entry) => {
          const search = readSearch(entry.search, firstOnSale());
          return (
            <Card
              key={`${search.type} ${search.destinationId}`}
              variant="quiet"
              style={styles.card}
              onPress={() => navigation.navigate('Results', search)}
            >
              <Row gap="xs">
                <Icon name="history" size={18} color="secondaryText" />
                <Text
                  bold
                >{`${search.inn ?? text.place(entry.destination)} · ${t(`common.productTypes.${search.type}`)}`}</Text>
              </Row>
              <Text variant="small" color="secondaryText">
                {`${text.dates(search)} · ${text.party(search)}`}
              </Text>
            </Card>
          );
        })}
      </SidewaysRow>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, gap: 2 } });
