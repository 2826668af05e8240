import './entry';
// Modules run when first used (see metro.config.js). These two must already have run by then.
import '@/services/cache/freshness';
import '@/services/i18n';
import { defineBackgroundWork } from '@/services/device/background';
import { syncInBackground } from '@/services/runtime';

defineBackgroundWork(syncInBackground);
