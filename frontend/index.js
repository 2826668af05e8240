import './entry';
import { startRuntime } from '@/services/runtime';

startRuntime();
