export const trips = {
  errors: {},
  problems: {},
};
