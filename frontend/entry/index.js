import 'expo-router/entry';
import { startRuntime } from '@/services/runtime';

startRuntime();
