export default {
  noBills: 'Счетов пока нет',
  noBillsText: 'Первый счёт появится здесь, когда ТСЖ его выставит.',
};
