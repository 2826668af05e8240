import { LIMITS } from '@ras/rules/limits';
import { formatAmount, parseAmount } from '@ras/rules/money';
import { PRICE_KOP } from '@ras/rules/order';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { requiredText } from '@/hooks/field-rules';
import { only, useServerForm } from '@/hooks/useServerForm';
import { formatMoney } from '@/services/format';
import { saveCatalogItem } from '@/services/money/orders';
import { showToast } from '@/stores/feedback';

const kopecksOf = (text = '') => parseAmount(text, 'rubles').kopecks;
const fieldsOf = ({ title, price, active }) => ({ title, priceKop: kopecksOf(price), active });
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
    version: item.version,
    describe: ({ title, price, active }) => [title, `${price} ₽`, !active && t('catalog.hidden')],
    schema: object({
      title: requiredText(t, LIMITS.name),
      price: string().test('price', (text, { createError }) => {
        const kopecks = kopecksOf(text);
        const problem = kopecks === undefined ? 'catalog.priceInvalid' : 'catalog.priceRange';
        return isInRange(kopecks) || createError({ message: t(problem, range) });
      }),
    }),
    submit(values, { clientId, version, edited }) {
      const changed = edited.map((name) => (name === 'price' ? 'priceKop' : name));
      const fields = item.id ? only(changed, fieldsOf(values)) : fieldsOf(values);
      return saveCatalogItem({ id: item.id, clientId, version, ...fields });
    },
    amend: item.id
      ? undefined
      : ({ id, version }, values, { clientId }) =>
          saveCatalogItem({ id, clientId, version, ...fieldsOf(values) }),
    onSaved() {
      onDone();
      showToast(t('saved'));
    },
  });
}
