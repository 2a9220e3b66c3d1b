import { PRODUCT_SHAPES, type ProductInputDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles';
import { Column, TextTabs } from '../../ui';
import type { ProductPartProps } from './product-choice';
import { ProductLegs } from './product-legs';
import {
  ProductBasics,
  ProductOutline,
  ProductPictures,
  ProductStay,
} from './product-sections';
import { ProductTerms } from './product-terms';

const TABS = [
  'basics',
  'stay',
  'legs',
  'outline',
  'pictures',
  'terms',
] as const;
type Tab = (typeof TABS)[number];

/** The rest are on `basics`. */
const TAB_OF_FIELD: Record<string, Tab | undefined> = {
  accommodationId: 'stay',
  roomPlans: 'stay',
  legs: 'legs',
  returnWithinDays: 'legs',
  outline: 'outline',
  pictureIds: 'pictures',
  cancellationSchedule: 'terms',
  cancellationTerms: 'terms',
  cancellationTermsJa: 'terms',
  ageBands: 'terms',
  ageBandsJa: 'terms',
  infantsPerAdult: 'terms',
  infantAgeLimit: 'terms',
  ticketDelivery: 'terms',
  ticketDaysBefore: 'terms',
  priceIncludes: 'terms',
  priceIncludesJa: 'terms',
  priceExcludes: 'terms',
  priceExcludesJa: 'terms',
  minimumParty: 'terms',
  escort: 'terms',
} satisfies Partial<Record<keyof ProductInputDto, Tab>>;

/** The tab in view. A save that fails opens the first tab with a problem, unless this one has one. */
function useTab(flawed: Tab[], submitCount: number): [Tab, (tab: Tab) => void] {
  const [chosen, setChosen] = useState({ tab: 'basics' as Tab, submitCount });
  if (chosen.submitCount !== submitCount) {
    setChosen({
      tab: flawed.includes(chosen.tab) ? chosen.tab : (flawed[0] ?? chosen.tab),
      submitCount,
    });
  }
  return [chosen.tab, (tab) => setChosen({ tab, submitCount })];
}

/** One form in parts. All stay mounted, so that what is typed on one tab can move fields on another. */
export function ProductTabs({ form }: ProductPartProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { errors, submitCount } = useFormState({ control });
  const [type, accommodationId, roomPlans, legs, returnWithinDays] = useWatch({
    control,
    name: ['type', 'accommodationId', 'roomPlans', 'legs', 'returnWithinDays'],
  });
  const flawed = TABS.filter((tab) =>
    Object.keys(errors).some(
      (field) => (TAB_OF_FIELD[field] ?? 'basics') === tab,
    ),
  );
  const [current, setCurrent] = useTab(flawed, submitCount);
  const { stay, legMode } = PRODUCT_SHAPES[type];
  const mode = legMode ?? 'rail';

  // A part that the type doesn't use stays while it holds something, so a change of type loses nothing.
  const unused: Partial<Record<Tab, boolean>> = {
    stay: stay === 'none' && !accommodationId && roomPlans.length === 0,
    legs: !legMode && legs.length === 0 && Number(returnWithinDays) === 0,
  };
  const parts: Record<Tab, { label: string; content: ReactElement }> = {
    basics: {
      label: t('staff.product.basics'),
      content: <ProductBasics form={form} />,
    },
    stay: {
      label: t('staff.product.stay'),
      content: <ProductStay form={form} />,
    },
    legs: {
      label: t(`staff.product.legs.${mode}`),
      content: <ProductLegs form={form} mode={mode} />,
    },
    outline: {
      label: t('staff.outline.heading'),
      content: <ProductOutline form={form} />,
    },
    pictures: {
      label: t('staff.product.pictures'),
      content: <ProductPictures form={form} />,
    },
    terms: {
      label: t('staff.product.termsTab'),
      content: <ProductTerms form={form} />,
    },
  };
  const shown = TABS.filter((tab) => !unused[tab] || tab === current);

  return (
    <>
      <View style={styles.bar}>
        <TextTabs
          value={current}
          onChange={setCurrent}
          tabs={shown.map((value) => {
            const tab = parts[value].label;
            return {
              value,
              label: flawed.includes(value)
                ? t('staff.product.tabWithProblems', { tab })
                : tab,
            };
          })}
        />
      </View>
      {shown.map((tab) => (
        <Column key={tab} gap="xl" style={tab !== current && styles.hidden}>
          {parts[tab].content}
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  hidden: { display: 'none' },
});
