import { addDays } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { PictureField } from '../../articles/picture-field';
import {
  type Bound,
  Button,
  Chip,
  Column,
  DateField,
  FieldError,
  FieldFrame,
  Input,
  type Option,
  Row,
  useField,
} from '../../ui';
import { FieldRow } from '../field-layout';
import type { Labelled } from '../labelled';

/** Any number of choices among a few. */
export function TicksField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  ...frame
}: Labelled<Values> & { options: Option<Value>[] }): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  const ticked: Value[] = value;
  return (
    <FieldFrame {...frame} error={error}>
      <Row wrap role="group" aria-label={frame.label} style={styles.ticks}>
        {options.map((option) => {
          const selected = ticked.includes(option.value);
          return (
            <Chip
              key={option.label}
              label={option.label}
              selected={selected}
              onPress={() =>
                onChange(
                  selected
                    ? ticked.filter((other) => other !== option.value)
                    : [...ticked, option.value],
                )
              }
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const A_SUNDAY = '2023-01-01';
const WEEK = [1, 2, 3, 4, 5, 6, 0];

export function WeekdaysField<Values extends FieldValues>(
  props: Labelled<Values>,
): ReactElement {
  const format = useFormat();
  return (
    <TicksField
      {...props}
      options={WEEK.map((value) => ({
        value,
        label: format.weekday(addDays(A_SUNDAY, value)),
      }))}
    />
  );
}

/** A phone's date picker has no way back to blank. */
export function OptionalDateField<Values extends FieldValues>(
  props: Labelled<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useField(props);
  return (
    <Column gap="none">
      <DateField {...props} />
      {value ? (
        <Row>
          <Button
            compact
            variant="link"
            label={t('common.clear')}
            accessibilityLabel={`${props.label}: ${t('common.clear')}`}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : null}
    </Column>
  );
}

function splitWords(text: string): string[] {
  return text
    .split(/[,，、\n]/)
    .map((word) => word.trim())
    .filter(Boolean);
}

/** A list typed with commas between its entries. */
export function WordsField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: Labelled<Values>): ReactElement {
  const { value, onChange, onBlur, error } = useField({ control, name });
  const [typed, setTyped] = useState('');
  const stored = (value as string[]).join(', ');
  const type = (text: string): void => {
    setTyped(text);
    onChange(splitWords(text));
  };
  // What is typed stays as typed, so that a trailing comma isn't tidied away.
  return (
    <Input
      {...frame}
      error={error}
      value={splitWords(typed).join(', ') === stored ? typed : stored}
      onChangeText={type}
      onBlur={onBlur}
    />
  );
}

export function PictureIdField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: Labelled<Values>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return (
    <PictureField
      {...frame}
      error={error}
      value={value}
      onChange={(picture) => onChange(picture?.id ?? null)}
    />
  );
}

/** Pictures in order. The first is the cover, unless the record has another field for that. */
export function GalleryField<Values extends FieldValues>({
  control,
  name,
  hasCover = true,
}: Bound<Values> & { hasCover?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ control, name });
  const ids: string[] = value;
  const labelOf = (index: number): string =>
    index === 0 && hasCover
      ? t('staff.product.cover')
      : t('staff.product.picture', { position: index + 1 });
  const toFront = t(
    hasCover ? 'staff.product.makeCover' : 'staff.product.moveFirst',
  );
  const put = (index: number, id: string | undefined): void =>
    onChange([
      ...new Set([
        ...ids.slice(0, index),
        ...(id ? [id] : []),
        ...ids.slice(index + 1),
      ]),
    ]);
  return (
    <Column>
      <Row wrap align="flex-start" gap="md">
        {ids.map((id, index) => (
          <View key={id} style={styles.tile}>
            <PictureField
              label={labelOf(index)}
              value={id}
              onChange={(picture) => put(index, picture?.id)}
            />
            {index > 0 && (
              <Row>
                <Button
                  compact
                  variant="link"
                  label={toFront}
                  accessibilityLabel={`${labelOf(index)}: ${toFront}`}
                  onPress={() => onChange([...new Set([id, ...ids])])}
                />
              </Row>
            )}
          </View>
        ))}
      </Row>
      <FieldRow>
        <PictureField
          label={labelOf(ids.length)}
          value={null}
          onChange={(picture) => put(ids.length, picture?.id)}
        />
      </FieldRow>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  ticks: { rowGap: 2 },
  tile: { width: '47%', maxWidth: 163 },
});
