import 'expo-router/entry';
import { defineBackgroundWork } from '@/services/device/background';
import { syncInBackground } from '@/services/runtime';

defineBackgroundWork(syncInBackground);
