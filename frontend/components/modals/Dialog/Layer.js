export { default } from '@/components/modals/Overlay';
