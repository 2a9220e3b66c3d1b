export const articles = {
  errors: {},
  problems: {},
};
