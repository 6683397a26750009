export { MethodsScreen as default } from '@/components/settings/MethodsScreen';
