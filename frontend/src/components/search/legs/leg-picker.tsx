import type { LegStop, TripOptionsDto } from '@travel-booking/contract';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type LegPicking,
  type LegQuestion,
  useLegPicker,
} from '../../../hooks/search/use-leg-picker';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { spacing } from '../../../styles';
import {
  AfterFirstFrame,
  Button,
  ChipGroup,
  Column,
  type Option,
  QueryState,
  Row,
  RowSkeletons,
  Sheet,
  Text,
  TextTabs,
} from '../../ui';
import { LegRow } from './leg-row';

interface NarrowingRowProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  scroll?: boolean;
}

/** Nothing, where there is nothing to choose between. */
function NarrowingRow<Value>(
  props: NarrowingRowProps<Value>,
): ReactElement | null {
  if (props.options.length < 2) return null;
  return (
    <Row align="flex-start" style={styles.narrowing}>
      <Text variant="caption" bold color="secondaryText" style={styles.label}>
        {props.label}
      </Text>
      <Column grow>
        <ChipGroup {...props} />
      </Column>
    </Row>
  );
}

function Narrowings({ picking }: { picking: LegPicking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const { timetable, narrow } = picking;
  const stations = (stops: LegStop[] = []): Option<string>[] =>
    stops.map((stop) => ({ value: stop.name, label: read(stop, 'name') }));
  return (
    <>
      <NarrowingRow
        scroll
        label={t('search.legs.day')}
        options={picking.returnDates.map((date, value) => ({
          value,
          label: format.date(date),
        }))}
        value={picking.daysLater}
        onChange={(daysLater) => narrow({ daysLater })}
      />
      {picking.daysLater > 0 && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t('search.legs.noHotel', { count: picking.daysLater })}
        </Text>
      )}
      <NarrowingRow
        label={t('search.legs.from')}
        options={stations(timetable?.ons)}
        value={timetable?.from}
        onChange={(from) => narrow({ from })}
      />
      <NarrowingRow
        label={t('search.legs.to')}
        options={stations(timetable?.offs)}
        value={timetable?.to}
        onChange={(to) => narrow({ to })}
      />
      <NarrowingRow
        label={t('search.legs.travelClass')}
        options={picking.classes.map((leg) => ({
          value: leg.travelClass,
          label: read(leg, 'travelClass'),
        }))}
        value={picking.travelClass}
        onChange={(travelClass) => narrow({ travelClass })}
      />
    </>
  );
}

interface LegPickerProps extends LegQuestion {
  /** Given the whole trip, with this way replaced. */
  onChoose: (options: TripOptionsDto) => void;
  onClose: () => void;
}

/** One way's trains or flights, by time of day. A tap on one chooses it. Mount it to open it. */
export function LegPicker({
  onChoose,
  onClose,
  ...question
}: LegPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const picking = useLegPicker(question);
  const chosenRow = useRef<View>(null);
  const { rows, parts, part, kept } = picking;
  const first = rows[0]?.leg;
  const date = (first ?? picking.current)?.date;
  const title = [
    t(`search.product.${question.direction}`),
    date && format.date(date),
  ];

  return (
    <Sheet
      visible
      tall
      controls={
        <Column gap="none" style={styles.controls}>
          <Narrowings picking={picking} />
          {part && (
            <View style={styles.bleed}>
              <TextTabs
                tabs={parts.map((value) => ({
                  value,
                  label: t(`search.legs.parts.${value}`),
                }))}
                value={part}
                onChange={(chosen) => picking.narrow({ part: chosen })}
              />
            </View>
          )}
        </Column>
      }
      page={part}
      opensAt={chosenRow}
      title={title.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        kept && (
          <Button
            variant="secondary"
            label={t('search.legs.keep', {
              service: read(kept.leg, 'serviceNumber'),
              time: kept.leg.departureTime,
            })}
            onPress={() => onChoose(kept.options)}
          />
        )
      }
    >
      <Column gap="none">
        <QueryState query={picking.offer} skeleton={<RowSkeletons />}>
          {() =>
            first ? (
              <>
                <Row wrap justify="space-between" style={styles.heading}>
                  <Text variant="small" bold>
                    {`${read(first, 'fromName')} → ${read(first, 'toName')}`}
                  </Text>
                  <Text variant="caption" color="secondaryText">
                    {t('search.legs.differences', {
                      people: question.party.adults + question.party.children,
                    })}
                  </Text>
                </Row>
                <AfterFirstFrame>
                  <View
                    role="radiogroup"
                    aria-label={t('search.legs.timetable')}
                    style={styles.bleed}
                  >
                    {rows.map((row) => (
                      <LegRow
                        key={row.leg.id}
                        ref={row.isChosen ? chosenRow : undefined}
                        {...row}
                        onPress={() => onChoose(row.options)}
                      />
                    ))}
                  </View>
                </AfterFirstFrame>
              </>
            ) : (
              <Text color="secondaryText" style={styles.heading}>
                {t('search.legs.none')}
              </Text>
            )
          }
        </QueryState>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
  narrowing: { marginRight: -spacing.lg },
  label: { minWidth: 40, flexShrink: 0, paddingTop: 14 },
  note: { paddingBottom: spacing.xs },
  bleed: { marginHorizontal: -spacing.lg },
  heading: { rowGap: 0, paddingBottom: spacing.sm },
});
