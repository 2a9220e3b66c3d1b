import { ARTICLE_LIMITS, localized } from '@travel-booking/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAllPlaces } from '../../../hooks/articles/use-all-places';
import { useLocale } from '../../../hooks/use-format';
import { spacing } from '../../../styles';
import { Chip, FieldFrame, Input, Row } from '../../ui';
import { PictureField } from '../picture-field';
import { PlaceSheet } from './place-sheet';
import type { PaneProps } from './text-pane';
import { TripsField } from './trips-field';

function PlacesField({ content, onEdit }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const places = useAllPlaces();
  const [isPicking, setPicking] = useState(false);
  const { destinationIds } = content;
  return (
    <FieldFrame
      label={t('articles.fields.destinationIds')}
      hint={t('articles.editor.placesHint')}
    >
      <Row wrap style={styles.chips}>
        {destinationIds.map((id) => {
          const place = places.find((candidate) => candidate.id === id);
          const name = place ? localized(place, 'name', locale) : '…';
          return (
            <Chip
              key={id}
              icon="close"
              label={name}
              accessibilityLabel={t('articles.editor.removePlace', {
                place: name,
              })}
              onPress={() =>
                onEdit({
                  destinationIds: destinationIds.filter((kept) => kept !== id),
                })
              }
            />
          );
        })}
        <Chip
          icon="plus"
          label={t('articles.editor.addPlace')}
          disabled={destinationIds.length >= ARTICLE_LIMITS.destinations}
          onPress={() => setPicking(true)}
        />
      </Row>
      {isPicking && (
        <PlaceSheet
          title={t('articles.editor.addPlace')}
          onPick={({ id }) =>
            onEdit({ destinationIds: [...new Set([...destinationIds, id])] })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

export function DetailsPane({
  content,
  onEdit,
  children,
}: PaneProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fields}
    >
      <PictureField
        label={t('articles.fields.hero')}
        hint={content.hero ? undefined : t('articles.editor.coverHint')}
        value={content.hero}
        onChange={(hero) => onEdit({ hero })}
      />
      {content.hero && (
        <Input
          label={t('articles.fields.heroAlt')}
          hint={t('articles.editor.altHint')}
          value={content.heroAlt}
          onChangeText={(heroAlt) => onEdit({ heroAlt })}
          maxLength={ARTICLE_LIMITS.pictureText}
        />
      )}
      <PlacesField content={content} onEdit={onEdit} />
      <Input
        multiline
        label={t('articles.fields.summary')}
        hint={t('articles.editor.summaryHint')}
        value={content.summary}
        onChangeText={(summary) => onEdit({ summary })}
        maxLength={ARTICLE_LIMITS.summary}
      />
      <TripsField content={content} onEdit={onEdit} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.lg, gap: spacing.xl },
  chips: { rowGap: 2 },
});
