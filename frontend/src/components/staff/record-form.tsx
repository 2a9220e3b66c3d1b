import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { StaffRecordDto } from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useGoBack } from '../../hooks/use-navigation';
import {
  formValues,
  type RecordFormOptions,
  type RecordFormState,
  useRecordForm,
} from '../../hooks/staff/use-record-form';
import { refreshAfterStaffWrite } from '../../hooks/staff/use-staff-records';
import { showToast } from '../../stores/toast.store';
import {
  Banner,
  Column,
  confirm,
  ErrorBanner,
  FormScreen,
  QueryState,
  Screen,
  TextSkeleton,
} from '../ui';
import { type Link, Links } from './links';
import { RemoveButton } from './remove-button';
import { SavedBy } from './saved-by';

/** Stands for the id in the address of a record that is not saved yet. */
export const NEW_RECORD = 'new';

export interface RecordFormProps<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
> extends RecordFormOptions<Saved, Input> {
  /** The kind of record, which its Delete button names too. */
  title: string;
  /** Names the record, or what it belongs to. */
  subtitle?: (record: Saved | undefined) => string | undefined;
  /** `NEW_RECORD` for a new one. */
  id: string;
  /** A new record starts as a copy of this one, but for the `changes`. */
  copyOf?: {
    id: string | undefined;
    changes?: (original: Input) => Partial<Input>;
  };
  /** The screens that belong to the record, once it is saved. */
  links?: (record: Saved) => (Link | false)[];
  /** Can't be deleted. */
  permanent?: boolean;
  /** Keeps the screen open after a save, where it would go back. */
  onSaved?: (record: Saved) => void;
  children: (state: RecordFormState<Saved, Input>) => ReactNode;
}

function DeleteButton({
  what,
  remove,
  onDeleted,
}: {
  what: string;
  remove: () => Promise<unknown>;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: remove, onSuccess: onDeleted });
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('staff.form.deleteTitle', { what }),
      message: t('staff.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) deletion.mutate();
  };
  return (
    <>
      <ErrorBanner error={deletion.error} />
      <RemoveButton
        label={t('staff.form.delete', { what })}
        busy={deletion.isPending}
        onPress={() => void ask()}
      />
    </>
  );
}

function OpenRecordForm<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
>({
  opened,
  title,
  subtitle,
  links,
  permanent,
  onSaved,
  children,
  ...options
}: RecordFormProps<Saved, Input> & { opened?: Saved }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const state = useRecordForm(options, opened);
  const { record } = state;

  const save = async (
    values: Input,
    allowLeaving: () => void,
  ): Promise<void> => {
    const saved = await state.save(values);
    if (!saved) return;
    showToast(t('common.saved'));
    if (onSaved) return onSaved(saved);
    allowLeaving();
    goBack();
  };

  const closeDeleted = (allowLeaving: () => void): void => {
    showToast(t('staff.form.deleted'));
    refreshAfterStaffWrite();
    allowLeaving();
    goBack();
  };

  const conflict = record && state.conflicted && (
    <Banner
      tone="warning"
      title={t('staff.form.conflictTitle', {
        who: record.updatedBy,
        when: format.dateTime(record.updatedAt),
      })}
      message={t('staff.form.conflictMessage')}
      action={{ label: t('staff.form.useTheirs'), onPress: state.discardEdits }}
    />
  );

  return (
    <FormScreen
      title={title}
      subtitle={subtitle?.(record)}
      dtoForm={state}
      onSubmit={save}
      notice={conflict}
      renderEnd={(allowLeaving) =>
        record && (
          <Column gap="xs">
            {record.updatedBy ? <SavedBy record={record} /> : null}
            {!permanent && (
              <DeleteButton
                what={title.toLowerCase()}
                remove={() => options.resource.remove(record.id)}
                onDeleted={() => closeDeleted(allowLeaving)}
              />
            )}
          </Column>
        )
      }
    >
      {record && links && <Links links={links(record)} />}
      {children(state)}
    </FormScreen>
  );
}

/** The whole screen for making, editing and deleting one record. */
export function RecordForm<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
>(props: RecordFormProps<Saved, Input>): ReactElement {
  const { resource, id, title, copyOf } = props;
  const isNew = id === NEW_RECORD;
  const loadedId = isNew ? copyOf?.id : id;
  // A form always opens on the newest version, and no refetch may change it under the typing.
  const opened = useQuery({
    queryKey: ['staff-form', resource.name, id, loadedId],
    queryFn: loadedId ? () => resource.get(loadedId) : skipToken,
    gcTime: 0,
    staleTime: 'static',
  });
  if (loadedId && !opened.data) {
    return (
      <Screen title={title}>
        <QueryState query={opened} skeleton={<TextSkeleton />} />
      </Screen>
    );
  }
  if (!isNew)
    return <OpenRecordForm key={id} {...props} opened={opened.data} />;
  const original = opened.data && formValues(props, opened.data);
  const blank = original
    ? ({ ...original, ...copyOf?.changes?.(original) } as DefaultValues<Input>)
    : props.blank;
  return <OpenRecordForm key={id} {...props} blank={blank} />;
}
