import {
  checkDto,
  type DtoClass,
  type FieldProblems,
} from '@travel-booking/contract';
import { get } from 'react-hook-form';

/** The DTO's check, and `required` for each of `paths` that is blank. */
export function checkFilled<Values extends object>(
  dto: DtoClass<Values>,
  typed: object,
  paths: string[],
): { value?: Values; fields: FieldProblems } {
  const { value, fields } = checkDto(dto, typed);
  const blanks = paths.filter((path) => !String(get(typed, path) ?? '').trim());
  return {
    value,
    fields: {
      ...fields,
      ...Object.fromEntries(blanks.map((path) => [path, 'required'])),
    },
  };
}
