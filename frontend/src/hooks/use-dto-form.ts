import { toNestErrors } from '@hookform/resolvers';
import {
  checkDto,
  type DtoClass,
  type FieldProblems,
} from '@travel-booking/contract';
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

/** Gives the cleaned values, or problem codes by field path. */
type Check<Values> = (input: Values) => {
  value?: Values;
  fields?: FieldProblems;
};

function resolverOf<Values extends FieldValues>(
  check: Check<Values>,
): Resolver<Values> {
  return (input, _context, options) => {
    const { value = input, fields = {} } = check(input);
    const errors = Object.entries(fields).map(([path, message]) => [
      path,
      { type: 'check', message },
    ]);
    if (errors.length === 0) return { values: value, errors: {} };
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
  return useCheckedForm<Dto>((input) => checkDto(dto, input), defaultValues);
}

/** For a form whose inputs don't map one to one onto a DTO. */
export function useCheckedForm<Dto extends FieldValues>(
  check: Check<Dto>,
  defaultValues: DefaultValues<Dto>,
): DtoForm<Dto> {
  const form = useForm<Dto>({
    resolver: resolverOf(check),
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
