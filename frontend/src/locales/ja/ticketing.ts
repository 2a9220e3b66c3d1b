import type { ticketing as english } from '../en/ticketing';

export const ticketing: typeof english = {
  errors: {},
  problems: {},
};
