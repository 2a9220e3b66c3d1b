import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DtoForm } from '../../hooks/use-dto-form';
import { useUnsavedGuard } from '../../hooks/use-unsaved-guard';
import { revealFocusedField } from '../../services/device/page';
import { i18n } from '../../services/i18n';
import { AfterFirstFrame } from './after-first-frame';
import { Banner, ErrorBanner } from './banner';
import { Button } from './button';
import { confirm } from './confirm';
import { Screen } from './screen';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.unsaved.title'),
    message: i18n.t('common.unsaved.message'),
    confirmLabel: i18n.t('common.unsaved.discard'),
    cancelLabel: i18n.t('common.unsaved.keepEditing'),
    destructive: true,
  });
}

/** A sheet's way to close, which asks first if something is unsaved. So does leaving the screen beneath it. */
export function useGuardedClose(
  unsaved: boolean,
  onClose: () => void,
): () => void {
  useUnsavedGuard(unsaved, confirmDiscard);
  return () => {
    if (unsaved) void confirmDiscard().then((yes) => yes && onClose());
    else onClose();
  };
}

export interface FormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  dtoForm: DtoForm<Values>;
  /** Something outside the form's fields would be lost by leaving. */
  hasOtherChanges?: boolean;
  /** Call `allowLeaving` before navigating away from saved work. */
  onSubmit: (values: Values, allowLeaving: () => void) => Promise<unknown>;
  submitLabel?: string;
  /** Shown above the button, where it can't scroll out of view. */
  notice?: ReactNode;
  children: ReactNode;
  /** Follows the fields, for an action that may leave the screen. */
  renderEnd?: (allowLeaving: () => void) => ReactNode;
}

/** A screen that is one form: its button and failures stay in view, and leaving unsaved work asks first. */
export function FormScreen<Values extends FieldValues>({
  title,
  subtitle,
  dtoForm: { control, submit, submitting, error },
  hasOtherChanges = false,
  onSubmit,
  submitLabel,
  notice,
  children,
  renderEnd,
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, errors, submitCount } = useFormState({ control });
  const allowLeaving = useUnsavedGuard(
    isDirty || hasOtherChanges,
    confirmDiscard,
  );
  const hasProblems = submitCount > 0 && Object.keys(errors).length > 0;
  // A refused save focuses the first faulty field, and then the banner grows over it.
  useEffect(() => {
    if (submitCount > 0) revealFocusedField();
  }, [submitCount]);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {notice}
          <ErrorBanner error={error} />
          {hasProblems && !error && !notice && (
            <Banner tone="danger" message={t('common.errors.invalid_input')} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            busy={submitting}
            onPress={submit((values) => onSubmit(values, allowLeaving))}
            style={styles.button}
          />
        </>
      }
    >
      <AfterFirstFrame>
        {children}
        {renderEnd?.(allowLeaving)}
      </AfterFirstFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', maxWidth: 400, alignSelf: 'flex-end' },
});
