export const booking = {
  errors: {},
  problems: {},
};
