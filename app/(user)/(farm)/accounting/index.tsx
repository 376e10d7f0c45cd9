export { AccountingScreen as default } from '@/features/accounting/AccountingScreen';
