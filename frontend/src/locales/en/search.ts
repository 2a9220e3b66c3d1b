export const search = {
  errors: {},
  problems: {},
};
