import {
  DAY_PARTS,
  FACILITIES,
  marketOfType,
  MEAL_PLANS,
  partySize,
  usesDepartureArea,
  type Market,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import type { Results } from '../../../hooks/search/use-results';
import {
  countFilters,
  hasRooms,
  NO_FILTERS,
  refinementParams,
  type Refinements,
} from '../../../utils/search/trip-search';
import {
  AfterFirstFrame,
  Button,
  Chip,
  ChipGroup,
  FieldFrame,
  Row,
  Sheet,
} from '../../ui';
import { NightsChips } from '../form/nights-chips';

const BUDGETS_PER_PERSON: Record<Market, number[]> = {
  domestic: [20_000, 30_000, 40_000, 50_000, 70_000],
  overseas: [100_000, 150_000, 200_000, 300_000, 500_000],
};

const TIME_FILTERS = ['timeOfDay', 'returnTimeOfDay'] as const;

interface CodeChipsProps<Code> {
  label: string;
  codes: readonly Code[];
  labelOf: (code: Code) => string;
  chosen: Code[];
  onChange: (chosen: Code[]) => void;
}

function CodeChips<Code extends string>({
  label,
  codes,
  labelOf,
  chosen,
  onChange,
}: CodeChipsProps<Code>): ReactElement {
  return (
    <FieldFrame label={label}>
      <Row wrap role="group" aria-label={label} style={styles.chips}>
        {codes.map((code) => {
          const selected = chosen.includes(code);
          const toggle = (): void =>
            onChange(
              selected
                ? chosen.filter((other) => other !== code)
                : [...chosen, code],
            );
          return (
            <Chip
              key={code}
              label={labelOf(code)}
              selected={selected}
              onPress={toggle}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

interface FilterSheetProps {
  results: Results;
  onClose: () => void;
}

/** Filters apply as they are tapped, and the button counts what is left. */
export function FilterSheet({
  results: { search, refinements, list, change },
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type } = search;
  const market = marketOfType(type);
  const matchCount = list.data?.pages[0].total;
  const refine = (changes: Partial<Refinements>): void =>
    change(refinementParams({ ...refinements, ...changes }));
  const budgetLabel = t('search.filters.budget', {
    party: format.party(search.adults, search.children, search.infants),
  });
  const budgets = BUDGETS_PER_PERSON[market].map(
    (each) => each * partySize(search),
  );

  const footer = (
    <Row gap="lg">
      <Button
        variant="link"
        label={t('search.filters.clear')}
        disabled={countFilters(search, refinements) === 0}
        onPress={() => change(NO_FILTERS)}
      />
      <Button
        label={
          matchCount === undefined
            ? t('search.filters.show')
            : t('search.filters.showCount', { count: matchCount })
        }
        onPress={onClose}
        style={styles.show}
      />
    </Row>
  );
  return (
    <Sheet
      visible
      tall
      title={t('search.filters.title')}
      onClose={onClose}
      footer={footer}
    >
      <FieldFrame label={budgetLabel}>
        <ChipGroup<number | undefined>
          label={budgetLabel}
          options={[
            { value: undefined, label: t('search.filters.anyBudget') },
            ...budgets.map((value) => ({
              value,
              label: format.yen(value),
            })),
          ]}
          value={refinements.maxTotalYen}
          onChange={(maxTotalYen) => refine({ maxTotalYen })}
        />
      </FieldFrame>
      <NightsChips
        market={market}
        nights={search.nights}
        onChange={(nights) => change({ nights })}
      />
      <AfterFirstFrame>
        {usesDepartureArea(type) &&
          type !== 'stay_car' &&
          TIME_FILTERS.map((filter) => (
            <CodeChips
              key={filter}
              label={t(`search.filters.${filter}`)}
              codes={DAY_PARTS}
              labelOf={(part) => t(`search.dayPart.${part}`)}
              chosen={refinements[filter]}
              onChange={(parts) => refine({ [filter]: parts })}
            />
          ))}
        {hasRooms(type) && (
          <>
            <CodeChips
              label={t('search.filters.meals')}
              codes={MEAL_PLANS}
              labelOf={(meals) => t(`search.meals.${meals}`)}
              chosen={refinements.meals}
              onChange={(meals) => refine({ meals })}
            />
            <CodeChips
              label={t('search.product.facilities')}
              codes={FACILITIES}
              labelOf={(facility) => t(`search.facility.${facility}`)}
              chosen={refinements.facilities}
              onChange={(facilities) => refine({ facilities })}
            />
          </>
        )}
      </AfterFirstFrame>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 2 }, show: { flex: 1 } });
