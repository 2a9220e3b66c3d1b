import {
  checkDto,
  type DtoClass,
  type StaffRecordDto,
} from '@travel-booking/contract';
import { useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { hasErrorCode } from '../../services/request-error';
import type { StaffResource } from '../../services/staff/staff-service';
import { mergeEdits } from '../../utils/staff/merge-edits';
import { type DtoForm, useCheckedForm } from '../use-dto-form';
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
}

export interface RecordFormState<
  Saved,
  Input extends FieldValues,
> extends DtoForm<Input> {
  /** What the edits are based on; undefined until a new record is first saved. */
  record: Saved | undefined;
  /** Someone else saved first. The form now shows their record with these edits laid over it. */
  conflicted: boolean;
  /** Gives undefined on a conflict. */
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
  const { resource, dto, tidy = (typed) => typed } = options;
  const valuesOf = (saved: Saved | undefined): Input =>
    formValues(options, saved);
  const [record, setRecord] = useState(opened);
  const [conflicted, setConflicted] = useState(false);
  const dtoForm = useCheckedForm<Input>(
    (typed) => checkDto(dto, tidy(typed)),
    valuesOf(opened) as DefaultValues<Input>,
  );
  const { form } = dtoForm;

  const adopt = (saved: Saved): void => {
    rememberRecord(resource, saved);
    setRecord(saved);
    setConflicted(false);
    form.reset(valuesOf(saved));
  };

  const layOver = (theirs: Saved, mine: Input): void => {
    const { values, clashes } = mergeEdits(
      valuesOf(record),
      mine,
      valuesOf(theirs),
    );
    adopt(theirs);
    form.reset(values, { keepDefaultValues: true });
    for (const field of clashes)
      form.setError(field as FieldPath<Input>, { message: 'changed_by_other' });
    setConflicted(true);
  };

  const save = async (values: Input): Promise<Saved | undefined> => {
    const sent = JSON.parse(JSON.stringify(form.getValues())) as Input;
    try {
      const saved = await (record
        ? resource.update(record.id, { ...values, version: record.version })
        : resource.create(values));
      // What was typed while the save was under way stays, unsaved.
      const { values: latest } = mergeEdits(
        sent,
        form.getValues(),
        valuesOf(saved),
      );
      adopt(saved);
      form.reset(latest, { keepDefaultValues: true });
      refreshAfterStaffWrite();
      return saved;
    } catch (failure) {
      if (!record || !hasErrorCode(failure, 'edit_conflict')) throw failure;
      layOver(await resource.get(record.id), values);
      return undefined;
    }
  };

  return {
    ...dtoForm,
    record,
    conflicted,
    save,
    discardEdits: () => record && adopt(record),
  };
}
