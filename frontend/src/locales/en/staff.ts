export const staff = {
  errors: {},
  problems: {},
};
