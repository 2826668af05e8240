export default {
  noBills: 'No bills yet',
  noBillsText: 'Your first bill will appear here when the association issues it.',
};
