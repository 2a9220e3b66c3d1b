import { WholeNumber } from '../common/fields';

/** The version at which the record was opened. */
export function Version(): PropertyDecorator {
  return WholeNumber({ min: 1, max: 2 ** 31 - 1 });
}
