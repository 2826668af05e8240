import { MANAGER } from '../callers.js';

export const routes = () => ({ 'GET /status': [MANAGER] });
