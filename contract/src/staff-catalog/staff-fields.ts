import { Nullable, Text, WholeNumber } from '../common/fields';

export const TITLE = { max: 120 };
export const NOTE = { min: 0, max: 1000 };

/** A text's Japanese twin, which may be left blank. */
export function Twin({ max }: { max: number }): PropertyDecorator {
  return (target, key) => {
    Text({ max })(target, key);
    Nullable()(target, key);
  };
}

/** The version at which the record was opened. */
export function Version(): PropertyDecorator {
  return WholeNumber({ min: 1, max: 2 ** 31 - 1 });
}
