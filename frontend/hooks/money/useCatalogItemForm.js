import { LIMITS } from '@ras/rules/limits';
import { formatAmount, parseAmount } from '@ras/rules/money';
import { PRICE_KOP } from '@ras/rules/order';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { requiredText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { formatMoney } from '@/services/format';
import { saveCatalogItem } from '@/services/money/orders';
import { showToast } from '@/stores/feedback';

const kopecksOf = (text = '') => parseAmount(text, 'rubles').kopecks;
const isInRange = (kopecks) => kopecks >= PRICE_KOP.least && kopecks <= PRICE_KOP.most;

export function useCatalogItemForm(item, onDone) {
  const { t, i18n } = useTranslation('moneyStaff');
  const range = { least: formatMoney(PRICE_KOP.least), most: formatMoney(PRICE_KOP.most) };
  return useServerForm({
    draftKey: `catalog:${item.id ?? 'new'}`,
    saved: {
      title: item.title ?? '',
      price: item.id ? formatAmount(item.priceKop, i18n.language) : '',
      active: item.active ?? true,
    },
    schema: object({
      title: requiredText(t, LIMITS.name),
      price: string().test('price', (text, { createError }) => {
        const kopecks = kopecksOf(text);
        const problem = kopecks === undefined ? 'catalog.priceInvalid' : 'catalog.priceRange';
        return isInRange(kopecks) || createError({ message: t(problem, range) });
      }),
    }),
    submit: ({ title, price, active }) =>
      saveCatalogItem({ id: item.id, title, priceKop: kopecksOf(price), active }),
    onSaved() {
      onDone();
      showToast(t('saved'));
    },
  });
}
