import { Platform } from 'react-native';

export const colors = {
  page: '#0B0F19',
  inset: '#111827',
  card: 'rgba(31, 41, 55, 0.65)',
  panel: '#1F2937',
  raised: '#374151',
  brand: '#10B981',
  brandLight: '#34D399',
  onBrand: '#0B0F19',
  text: '#F9FAFB',
  textSecondary: '#9CA3AF',
  hairline: 'rgba(255, 255, 255, 0.08)',
  hairlineTop: 'rgba(255, 255, 255, 0.16)',
  // 3:1 against the page, so that a control's edge can be seen.
  outline: '#6B7280',
  scrim: 'rgba(0, 0, 0, 0.72)',
  clear: 'transparent',
};

/** For each state: `solid` fills, `text` reads on a card, and `tint` lies behind that text. */
export const tones = {
  brand: { solid: '#10B981', text: '#34D399', tint: 'rgba(16, 185, 129, 0.15)' },
  warning: { solid: '#F59E0B', text: '#FBBF24', tint: 'rgba(245, 158, 11, 0.15)' },
  danger: { solid: '#EF4444', text: '#F87171', tint: 'rgba(239, 68, 68, 0.15)' },
  info: { solid: '#3B82F6', text: '#60A5FA', tint: 'rgba(59, 130, 246, 0.15)' },
  neutral: { solid: '#9CA3AF', text: '#D1D5DB', tint: 'rgba(156, 163, 175, 0.15)' },
};

/** A meter's face: black whole digits and red decimals on white drums. */
export const dial = {
  face: '#F9FAFB',
  whole: '#0B0F19',
  decimals: '#B91C1C',
  decimalsFace: '#FEE2E2',
  empty: '#9CA3AF',
};

export const gradients = {
  button: ['#10B981', '#059669'],
  underTabBar: ['rgba(11, 15, 25, 0)', '#0B0F19', '#0B0F19'],
  mainCard: ['#0C3330', '#141C2B'],
};

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const corners = { control: 12, row: 16, card: 24, round: 999 };
export const sizes = { touch: 48, input: 52, tabBar: 65, tabBarInset: 15, page: 640, widePage: 1080 };

export const shadows = {
  card: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)' },
  floating: { boxShadow: '0 10px 28px rgba(0, 0, 0, 0.5)' },
};

/** The card's fill and its hairline, which is lighter along the top. */
export const surface = {
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.hairline,
  borderTopColor: colors.hairlineTop,
};

const isWeb = Platform.OS === 'web';
const family = (name) => (isWeb ? `${name}, system-ui, sans-serif` : name);
export const fonts = { regular: family('GolosText-Regular'), strong: family('GolosText-SemiBold') };

/** How far each text style may grow with the system's text size. Headings start large, so they grow less. */
export const textGrowth = {
  // Already as large as a narrow phone has room for.
  dial: 1,
  display: 1.25,
  title: 1.3,
  heading: 1.5,
  subheading: 1.8,
  barTitle: 1.2,
  barSubtitle: 1.4,
  tab: 1.2,
};

// A phone scales text by itself. In a browser, rem follows the reader's font size in the same way.
const scalable = (size, growth) => {
  if (!isWeb) return size;
  return growth ? `min(${size / 16}rem, ${size * growth}px)` : `${size / 16}rem`;
};
const textStyle = (fontFamily, size, lineHeight, growth) => ({
  fontFamily,
  fontSize: scalable(size, growth),
  lineHeight: scalable(lineHeight, growth),
});

export const typography = {
  dial: textStyle(fonts.strong, 36, 44, textGrowth.dial),
  display: textStyle(fonts.strong, 36, 44, textGrowth.display),
  title: textStyle(fonts.strong, 28, 34, textGrowth.title),
  heading: textStyle(fonts.strong, 22, 28, textGrowth.heading),
  subheading: textStyle(fonts.strong, 18, 24, textGrowth.subheading),
  reading: textStyle(fonts.regular, 18, 28),
  body: textStyle(fonts.regular, 16, 23),
  label: textStyle(fonts.strong, 16, 22),
  small: textStyle(fonts.regular, 14, 20),
  smallLabel: textStyle(fonts.strong, 14, 20),
  barTitle: textStyle(fonts.strong, 20, 26, textGrowth.barTitle),
  barSubtitle: textStyle(fonts.regular, 14, 20, textGrowth.barSubtitle),
  tab: textStyle(fonts.strong, 12, 16, textGrowth.tab),
};
