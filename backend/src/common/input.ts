import {
  Param,
  type ArgumentMetadata,
  type PipeTransform,
} from '@nestjs/common';
import { checkDto, isId, type DtoClass } from '@travel-booking/contract';
import { invalidInput } from './api-error';

export function parseDto<Dto extends object>(
  dto: DtoClass<Dto>,
  input: unknown,
): Dto {
  const checked = checkDto(dto, input);
  if (checked.fields) throw invalidInput(checked.fields);
  return checked.value;
}

/** Checks every `@Body()` and `@Query()` whose type is a DTO class. */
export class DtoPipe implements PipeTransform {
  transform(
    input: unknown,
    { type, data, metatype }: ArgumentMetadata,
  ): unknown {
    const isDto =
      (type === 'body' || type === 'query') &&
      !data &&
      metatype &&
      metatype !== Object;
    return isDto ? parseDto(metatype as DtoClass, input) : input;
  }
}

/** A path parameter that must be an id. */
export function IdParam(name: string = 'id'): ParameterDecorator {
  return Param(name, {
    transform(value: string): string {
      const id = value.toLowerCase();
      if (!isId(id)) throw invalidInput({ [name]: 'invalid' });
      return id;
    },
  });
}
