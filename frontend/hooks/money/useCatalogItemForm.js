import { LIMITS } from '@ras/rules/limits';
import { formatAmount, parseAmount } from '@ras/rules/money';
import { PRICE_KOP } from '@ras/rules/order';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { formatMoney } from '@/services/format';
import { saveCatalogItem } from '@/services/orders';
import { confirm, showToast } from '@/stores/feedback';

const kopecksOf = (text = '') => parseAmount(text, 'rubles').kopecks;
const isInRange = (kopecks) => kopecks >= PRICE_KOP.least && kopecks <= PRICE_KOP.most;

export function useCatalogItemForm(item, onDone) {
  const { t, i18n } = useTranslation('moneyStaff');
  const range = { least: formatMoney(PRICE_KOP.least), most: formatMoney(PRICE_KOP.most) };
  const form = useFormik({
    initialValues: {
      title: item.title ?? '',
      price: item.id ? formatAmount(item.priceKop, i18n.language) : '',
      active: item.active ?? true,
    },
    validationSchema: object({
      title: string()
        .trim()
        .required(t('required'))
        .max(LIMITS.name, t('tooLong', { limit: LIMITS.name })),
      price: string().test('price', (text, { createError }) => {
        const kopecks = kopecksOf(text);
        const problem = kopecks === undefined ? 'catalog.priceInvalid' : 'catalog.priceRange';
        return isInRange(kopecks) || createError({ message: t(problem, range) });
      }),
    }),
    async onSubmit({ title, price, active }, { setStatus }) {
      setStatus(undefined);
      try {
        await saveCatalogItem({ id: item.id, title: title.trim(), priceKop: kopecksOf(price), active });
        onDone();
        showToast(t('saved'));
      } catch (error) {
        setStatus(error);
      }
    },
  });

  async function close() {
    const question = {
      title: t('catalog.discardTitle'),
      confirmLabel: t('catalog.discard'),
      destructive: true,
    };
    if (!form.dirty || (await confirm(question))) onDone();
  }

  return { form, close, failure: form.status };
}
