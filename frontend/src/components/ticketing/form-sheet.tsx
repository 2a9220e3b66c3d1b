import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { DtoForm } from '../../hooks/use-dto-form';
import { RequestError } from '../../services/request-error';
import { Button, Column, ErrorBanner, Sheet, useGuardedClose } from '../ui';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  dtoForm: DtoForm<Values>;
  /** Something outside the form's fields has changed. */
  hasOtherChanges?: boolean;
  /** Whose words for a refusal come first. */
  area?: 'ticketing' | 'runs';
  destructive?: boolean;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<unknown> | void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which closes once it is sent and asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  dtoForm: { control, submit, submitting, error },
  hasOtherChanges = false,
  area = 'ticketing',
  destructive,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { isDirty } = useFormState({ control });
  const leave = useGuardedClose(isDirty || hasOtherChanges, onClose);
  const send = submit(async (values) => {
    await onSubmit(values);
    onClose();
  });
  const isShownAtField =
    error instanceof RequestError && Object.keys(error.fields).length > 0;
  return (
    <Sheet
      visible
      title={title}
      onClose={leave}
      footer={
        <Column gap="sm">
          {error && !isShownAtField ? (
            <ErrorBanner error={error} area={area} />
          ) : null}
          <Button
            variant={destructive ? 'danger' : undefined}
            label={submitLabel}
            busy={submitting}
            onPress={send}
          />
        </Column>
      }
    >
      <Column>{children}</Column>
    </Sheet>
  );
}
