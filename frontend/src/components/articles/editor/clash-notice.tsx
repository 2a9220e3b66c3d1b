import { useMutation } from '@tanstack/react-query';
import type { ArticleField, StaffArticleDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftSession } from '../../../stores/articles/article-draft-session';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  Column,
  Section,
  Sheet,
  Text,
} from '../../ui';
import { FieldValue } from './field-value';
import { SaveFailure } from './save-notices';

const SIDES = ['theirs', 'mine'] as const;
type Side = (typeof SIDES)[number];

interface ClashProps {
  session: DraftSession;
  theirs: StaffArticleDto;
}

function ClashSheet({
  session,
  theirs,
  onClose,
}: ClashProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [{ clashes, draft }] = useState(session.state);
  const [chosen, setChosen] = useState<Partial<Record<ArticleField, Side>>>({});
  const fields = clashes.map(({ field }) => field);
  const settle = useMutation({
    mutationFn: () =>
      session.settle(
        theirs,
        fields.filter((field) => chosen[field] === 'theirs'),
      ),
    onSuccess: onClose,
  });
  const copies = { theirs: theirs.workingCopy, mine: draft.content };
  return (
    <Sheet
      tall
      visible
      title={t('articles.clash.review')}
      onClose={onClose}
      footer={
        <>
          <SaveFailure error={settle.error} />
          <Button
            label={t('articles.clash.settle')}
            disabled={fields.some((field) => !chosen[field])}
            busy={settle.isPending}
            onPress={() => settle.mutate()}
          />
        </>
      }
    >
      <Column gap="xl">
        <Text variant="small" color="secondaryText">
          {t('articles.clash.hint')}
        </Text>
        {fields.map((field) => (
          <Section key={field} title={t(`articles.fields.${field}`)}>
            <ChipGroup
              label={t(`articles.fields.${field}`)}
              value={chosen[field]}
              onChange={(side) => setChosen({ ...chosen, [field]: side })}
              options={SIDES.map((value) => ({
                value,
                label: t(`articles.clash.keep.${value}`),
              }))}
            />
            {SIDES.map((side, index) => (
              <Card key={side} variant="outline">
                <Column gap="xs">
                  <Text variant="caption" bold color="secondaryText">
                    {t(`articles.clash.${side}`)}
                  </Text>
                  <FieldValue
                    field={field}
                    content={copies[side]}
                    comparedWith={copies[SIDES[1 - index]]}
                  />
                </Column>
              </Card>
            ))}
          </Section>
        ))}
      </Column>
    </Sheet>
  );
}

/** Two people changed the same field. Whichever is chosen, readers see no change. */
export function ClashNotice({ session, theirs }: ClashProps): ReactElement {
  const { t } = useTranslation();
  // What is being compared stays as it was when the sheet opened.
  const [reviewed, setReviewed] = useState<StaffArticleDto | null>(null);
  const { clashes } = session.state;
  return (
    <>
      <Banner
        tone="warning"
        title={t('articles.clash.title')}
        message={t('articles.clash.message', {
          who: [...new Set(clashes.map(({ by }) => by))].join(', '),
          fields: clashes
            .map(({ field }) => t(`articles.fields.${field}`))
            .join(' · '),
        })}
        action={{
          label: t('articles.clash.review'),
          onPress: () => setReviewed(theirs),
        }}
      />
      {reviewed && (
        <ClashSheet
          session={session}
          theirs={reviewed}
          onClose={() => setReviewed(null)}
        />
      )}
    </>
  );
}
