import { type DtoClass, type StaffRecordDto } from '@travel-booking/contract';
import { useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { hasErrorCode } from '../../services/request-error';
import type { StaffResource } from '../../services/staff/staff-service';
import { checkFilled } from '../../utils/staff/check-filled';
import { mergeEdits } from '../../utils/staff/merge-edits';
import { type DtoForm, useCheckedForm } from '../use-dto-form';
import { useSendOnce } from './use-send-once';
import { refreshAfterStaffWrite, rememberRecord } from './use-staff-records';

export interface RecordFormOptions<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
> {
  resource: StaffResource<Saved, Input>;
  dto: DtoClass<Input>;
  /** A new record's values. Its keys are the form's fields. */
  blank: DefaultValues<Input>;
  /** For a record whose fields are not named as the form's are. */
  toValues?: (record: Saved) => DefaultValues<Input>;
  /** Empties the fields that the form hides, before the check. */
  tidy?: (typed: Input) => Input;
  /** Paths that must be filled, though the DTO lets a request leave them out. */
  required?: (record: Saved | undefined) => string[];
}

/** What was saved first: a colleague's edit, or an earlier try whose reply was lost. */
export type HeldBack = 'colleague' | 'earlier';

export interface RecordFormState<
  Saved,
  Input extends FieldValues,
> extends DtoForm<Input> {
  /** What the edits are based on; undefined until a new record is first saved. */
  record: Saved | undefined;
  /** Why the last save was held back. The form now shows the stored record with these edits laid over it. */
  heldBack: HeldBack | null;
  /** Gives undefined when it is held back. */
  save: (values: Input) => Promise<Saved | undefined>;
  discardEdits: () => void;
}

export function formValues<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
>(
  { blank, toValues }: RecordFormOptions<Saved, Input>,
  saved: Saved | undefined,
): Input {
  if (!saved) return blank as Input;
  if (toValues) return toValues(saved) as Input;
  return Object.fromEntries(
    Object.keys(blank).map((field) => [field, saved[field as keyof Saved]]),
  ) as Input;
}

/** A form for one staff record, which never saves over a version that its user has not seen. */
export function useRecordForm<
  Saved extends StaffRecordDto,
  Input extends FieldValues,
>(
  options: RecordFormOptions<Saved, Input>,
  opened: Saved | undefined,
): RecordFormState<Saved, Input> {
  const { resource, dto, tidy = (typed) => typed, required } = options;
  const valuesOf = (saved: Saved | undefined): Input =>
    formValues(options, saved);
  const [record, setRecord] = useState(opened);
  const [heldBack, setHeldBack] = useState<HeldBack | null>(null);
  const sendOnce = useSendOnce();
  const dtoForm = useCheckedForm<Input>(
    (typed) => checkFilled(dto, tidy(typed), required?.(record) ?? []),
    valuesOf(opened) as DefaultValues<Input>,
  );
  const { form } = dtoForm;

  const adopt = (saved: Saved): void => {
    rememberRecord(resource, saved);
    setRecord(saved);
    setHeldBack(null);
    form.reset(valuesOf(saved));
  };

  const layOver = (
    base: Input,
    mine: Input,
    theirs: Saved,
    reason: HeldBack,
  ): void => {
    const { values, clashes } = mergeEdits(base, mine, valuesOf(theirs));
    adopt(theirs);
    form.reset(values, { keepDefaultValues: true });
    for (const field of clashes)
      form.setError(field as FieldPath<Input>, { message: 'changed_by_other' });
    setHeldBack(reason);
  };

  const save = async (values: Input): Promise<Saved | undefined> => {
    const typed = JSON.parse(JSON.stringify(form.getValues())) as Input;
    try {
      const {
        result: saved,
        sent,
        isEarlier,
      } = await sendOnce(values, (input, headers) =>
        record
          ? resource.update(
              record.id,
              { ...input, version: record.version },
              headers,
            )
          : resource.create(input, headers),
      );
      refreshAfterStaffWrite();
      if (isEarlier) {
        layOver(sent, values, saved, 'earlier');
        return undefined;
      }
      // What was typed while the save was under way stays, unsaved.
      const { values: latest } = mergeEdits(
        typed,
        form.getValues(),
        valuesOf(saved),
      );
      adopt(saved);
      form.reset(latest, { keepDefaultValues: true });
      return saved;
    } catch (failure) {
      if (!record || !hasErrorCode(failure, 'edit_conflict')) throw failure;
      layOver(
        valuesOf(record),
        values,
        await resource.get(record.id),
        'colleague',
      );
      return undefined;
    }
  };

  return {
    ...dtoForm,
    record,
    heldBack,
    save,
    discardEdits: () => record && adopt(record),
  };
}
