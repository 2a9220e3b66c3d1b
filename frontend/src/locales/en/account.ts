export const account = {
  errors: {},
  problems: {},
};
