import { explainProblems, type FieldProblems } from '@travel-booking/contract';

/** A refusal that reaches the caller as `{statusCode, code, message, fields?}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldProblems,
  ) {
    super(message);
  }
}

export function invalidInput(fields: FieldProblems): ApiError {
  return new ApiError(400, 'invalid_input', explainProblems(fields), fields);
}

export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `There is no such ${what}.`);
}

export function accessRefused(): ApiError {
  return new ApiError(403, 'access_refused', 'Access refused.');
}

export function editConflict(): ApiError {
  return new ApiError(
    409,
    'edit_conflict',
    'Someone else saved this record after you opened it.',
  );
}

export function unavailable(
  message: string = 'The service is briefly unavailable. Try again.',
): ApiError {
  return new ApiError(503, 'unavailable', message);
}
