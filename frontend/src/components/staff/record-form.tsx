import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { StaffRecordDto } from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsUploading } from '../../hooks/articles/use-uploading';
import { useFormat } from '../../hooks/use-format';
import { useGoBack } from '../../hooks/use-navigation';
import {
  formValues,
  type RecordFormOptions,
  type RecordFormState,
  useRecordForm,
} from '../../hooks/staff/use-record-form';
import { refreshAfterStaffWrite } from '../../hooks/staff/use-staff-records';
import { hasErrorCode } from '../../services/request-error';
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
    changes?: (original: Input, id: string) => Partial<Input>;
  };
  /** The screens that belong to the record, once it is saved. */
  links?: (record: Saved) => (Link | false)[];
  /** Can't be deleted. */
  permanent?: boolean;
  /** Says what else is deleted with it. */
  deletedWithIt?: (record: Saved) => string | false;
  /** Keeps the screen open after a save, where it would go back. */
  onSaved?: (record: Saved) => void;
  /** What the agent must know of the stored record. A save that leaves one keeps the screen open. */
  warningOf?: (record: Saved) => string | false;
  children: (state: RecordFormState<Saved, Input>) => ReactNode;
}

function DeleteButton({
  what,
  alsoDeleted,
  remove,
  onDeleted,
}: {
  what: string;
  alsoDeleted: () => Promise<string | false | undefined>;
  remove: () => Promise<unknown>;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const deletion = useMutation({
    mutationFn: async () => {
      const sure = await confirm({
        title: t('staff.form.deleteTitle', { what }),
        message: [await alsoDeleted(), t('staff.form.deleteMessage')]
          .filter(Boolean)
          .join('\n'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (!sure) return;
      // It is already gone after a try whose reply was lost.
      await remove().catch((failure: unknown) => {
        if (!hasErrorCode(failure, 'not_found')) throw failure;
      });
      onDeleted();
    },
  });
  return (
    <>
      <ErrorBanner error={deletion.error} />
      <RemoveButton
        label={t('staff.form.delete', { what })}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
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
  deletedWithIt,
  onSaved,
  warningOf,
  children,
  ...options
}: RecordFormProps<Saved, Input> & { opened?: Saved }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const isUploading = useIsUploading();
  const state = useRecordForm(options, opened);
  const { record, heldBack } = state;

  const save = async (
    values: Input,
    allowLeaving: () => void,
  ): Promise<void> => {
    const saved = await state.save(values);
    if (!saved) return;
    showToast(t('common.saved'));
    if (onSaved) return onSaved(saved);
    if (warningOf?.(saved)) return;
    allowLeaving();
    goBack();
  };

  const closeDeleted = (allowLeaving: () => void): void => {
    showToast(t('staff.form.deleted'));
    refreshAfterStaffWrite();
    allowLeaving();
    goBack();
  };

  const warning = record && warningOf?.(record);
  const notice = record && heldBack && (
    <Banner
      tone="warning"
      title={t(`staff.form.heldBack.${heldBack}.title`, {
        who: record.updatedBy,
        when: format.dateTime(record.updatedAt),
      })}
      message={t(`staff.form.heldBack.${heldBack}.message`)}
      action={{ label: t('staff.form.useTheirs'), onPress: state.discardEdits }}
    />
  );

  return (
    <FormScreen
      title={title}
      subtitle={subtitle?.(record)}
      dtoForm={{ ...state, submitting: state.submitting || isUploading }}
      hasOtherChanges={isUploading}
      onSubmit={save}
      notice={
        notice ||
        (warning ? <Banner tone="warning" message={warning} /> : undefined)
      }
      renderEnd={(allowLeaving) =>
        record && (
          <Column gap="xs">
            {record.updatedBy ? <SavedBy record={record} /> : null}
            {!permanent && (
              <DeleteButton
                what={title.toLowerCase()}
                alsoDeleted={async () =>
                  deletedWithIt &&
                  deletedWithIt(await options.resource.get(record.id))
                }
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
    ? ({
        ...original,
        ...copyOf?.changes?.(original, loadedId!),
      } as DefaultValues<Input>)
    : props.blank;
  return <OpenRecordForm key={id} {...props} blank={blank} />;
}
