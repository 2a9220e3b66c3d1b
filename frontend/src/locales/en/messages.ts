export const messages = {
  errors: {},
  problems: {},
};
