import { Children, type ReactElement, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles';
import { Column, Row, TextField } from '../ui';
import type { Labelled } from './labelled';

interface FieldRowProps {
  children: ReactNode;
  /** For short values such as times and prices, which pair up on a phone too. */
  narrow?: boolean;
}

const NARROW = 130;
const USUAL = 260;

/** Fields side by side where they fit, and one below another where they don't. */
export function FieldRow({ children, narrow }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = (narrow ? NARROW : USUAL) * fontScale;
  return (
    <Row wrap align="flex-start" style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </Row>
  );
}

/** A text and its optional Japanese twin: `title` and `titleJa`. */
export function BilingualField<Values extends FieldValues>({
  name,
  label,
  hint,
  long,
  ...props
}: Labelled<Values> & {
  multiline?: boolean;
  /** Each takes a whole line, at a desk too. */
  long?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const Pair = long ? Column : FieldRow;
  return (
    <Pair>
      <TextField {...props} name={name} label={label} hint={hint} />
      <TextField
        {...props}
        name={`${name}Ja` as FieldPath<Values>}
        label={t('staff.form.inJapanese', { label })}
        placeholder={t('staff.form.twinOptional')}
      />
    </Pair>
  );
}

export function NumberField<Values extends FieldValues>(
  props: Labelled<Values>,
): ReactElement {
  return <TextField {...props} inputMode="numeric" />;
}

/** Typed, as 930 or 09:30: quicker than a picker for copying a timetable, and always 24-hour. */
export function TimeField<Values extends FieldValues>(
  props: Labelled<Values>,
): ReactElement {
  return <TextField {...props} placeholder="--:--" inputMode="numeric" />;
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
