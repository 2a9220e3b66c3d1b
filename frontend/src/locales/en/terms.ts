export const terms = {
  missed: {
    title: 'With these times you will miss',
    hint: 'The price stays the same. Choose another train or flight to keep it.',
  },
};
