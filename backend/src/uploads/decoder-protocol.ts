import type { ApiError } from '../common/api-error';

export interface DecoderTask {
  /** The module's path below `src`, without its extension. */
  module: string;
  /** Its exported function. */
  name: string;
}

export interface DecoderJob extends DecoderTask {
  input: unknown;
}

/** Error classes don't cross between processes, so a refusal goes as its fields. */
export type DecoderReply =
  | { output: unknown }
  | { refusal: Pick<ApiError, 'statusCode' | 'code' | 'message' | 'fields'> }
  | { failure: Error };
