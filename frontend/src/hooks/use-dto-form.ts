import { toNestErrors } from '@hookform/resolvers';
import { checkDto, type DtoClass } from '@travel-booking/contract';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { RequestError } from '../services/request-error';

export interface DtoForm<Dto extends FieldValues> {
  form: UseFormReturn<Dto>;
  control: UseFormReturn<Dto>['control'];
  /** Makes a press handler that validates, then calls `save` with the cleaned values, once at a time. */
  submit: (save: (values: Dto) => Promise<unknown> | void) => () => void;
  submitting: boolean;
  /** What `save` threw, for an `ErrorBanner`. The server's field problems also land on their fields. */
  error: unknown;
}

function dtoResolver<Dto extends FieldValues>(
  dto: DtoClass<Dto>,
): Resolver<Dto> {
  return (input, _context, options) => {
    const { value, fields } = checkDto(dto, input);
    if (!fields) return { values: value, errors: {} };
    const errors = Object.entries(fields).map(([path, message]) => [
      path,
      { type: 'dto', message },
    ]);
    return {
      values: {},
      errors: toNestErrors(Object.fromEntries(errors), options),
    };
  };
}

/** A form checked by the same DTO class as the server's route. */
export function useDtoForm<Dto extends FieldValues>(
  dto: DtoClass<Dto>,
  defaultValues: DefaultValues<Dto>,
): DtoForm<Dto> {
  const form = useForm<Dto>({
    resolver: dtoResolver(dto),
    defaultValues,
    mode: 'onTouched',
  });
  const [error, setError] = useState<unknown>(null);
  const running = useRef(false);

  const showFailure = (failure: unknown): void => {
    setError(failure);
    if (!(failure instanceof RequestError)) return;
    Object.entries(failure.fields).forEach(([path, problem], index) =>
      form.setError(
        path as FieldPath<Dto>,
        { type: 'server', message: problem },
        { shouldFocus: index === 0 },
      ),
    );
  };

  const submit: DtoForm<Dto>['submit'] = (save) => () => {
    if (running.current) return;
    running.current = true;
    setError(null);
    void form
      .handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (failure) {
          showFailure(failure);
        }
      })()
      .finally(() => (running.current = false));
  };

  return {
    form,
    control: form.control,
    submit,
    submitting: form.formState.isSubmitting,
    error,
  };
}
