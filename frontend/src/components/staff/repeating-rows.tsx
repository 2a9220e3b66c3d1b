import type { ReactElement, ReactNode } from 'react';
import {
  type Control,
  type FieldArray,
  type FieldArrayPath,
  type FieldError as FormError,
  type FieldValues,
  get,
  useFieldArray,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemText } from '../../services/error-text';
import { Button, Card, Column, FieldError, IconButton, Row, Text } from '../ui';

interface ListErrorProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldArrayPath<Values>;
}

/** A problem with a list as a whole, such as too few rows. */
export function ListError<Values extends FieldValues>({
  control,
  name,
}: ListErrorProps<Values>): ReactElement | null {
  const error: FormError | undefined = get(
    useFormState({ control }).errors,
    name,
  );
  const problem = error?.message ?? error?.root?.message;
  return problem ? <FieldError message={problemText(problem)} /> : null;
}

interface RowCardProps {
  title: string;
  onRemove?: () => void;
  onMoveUp?: () => void;
  children: ReactNode;
}

export function RowCard({
  title,
  onRemove,
  onMoveUp,
  children,
}: RowCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="outline">
      <Column role="group" aria-label={title}>
        <Row align="flex-start">
          <Column grow gap="none">
            <Text bold>{title}</Text>
          </Column>
          {onRemove && (
            <Row gap="none" style={{ margin: -10 }}>
              {onMoveUp && (
                <IconButton
                  icon="arrow-up"
                  label={t('staff.form.moveRowUp', { title })}
                  onPress={onMoveUp}
                />
              )}
              <IconButton
                icon="close"
                label={t('staff.form.removeRow', { title })}
                onPress={onRemove}
              />
            </Row>
          )}
        </Row>
        {children}
      </Column>
    </Card>
  );
}

interface RepeatingRowsProps<
  Values extends FieldValues,
  Name extends FieldArrayPath<Values>,
> {
  control: Control<Values>;
  name: Name;
  /** Given the row's number, from 1. */
  rowTitle: (position: number) => string;
  addLabel: string;
  /** For rows whose order matters. */
  movable?: boolean;
  newRow: () => Partial<FieldArray<Values, Name>>;
  children: (index: number) => ReactNode;
}

/** A list inside a form, each row in a card that can be removed. */
export function RepeatingRows<
  Values extends FieldValues,
  Name extends FieldArrayPath<Values>,
>({
  control,
  name,
  rowTitle,
  addLabel,
  movable,
  newRow,
  children,
}: RepeatingRowsProps<Values, Name>): ReactElement {
  const { fields, append, remove, swap } = useFieldArray({ control, name });
  return (
    <Column>
      {fields.map((field, index) => (
        <RowCard
          key={field.id}
          title={rowTitle(index + 1)}
          onRemove={() => remove(index)}
          onMoveUp={
            movable && index > 0 ? () => swap(index, index - 1) : undefined
          }
        >
          {children(index)}
        </RowCard>
      ))}
      <ListError control={control} name={name} />
      <Button
        variant="outline"
        icon="plus"
        label={addLabel}
        onPress={() =>
          append(newRow() as FieldArray<Values, Name>, { shouldFocus: false })
        }
      />
    </Column>
  );
}
