export { NewTransactionScreen as default } from '@/features/accounting/TransactionForm';
