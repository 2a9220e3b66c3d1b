export const ticketing = {
  errors: {},
  problems: {},
};
