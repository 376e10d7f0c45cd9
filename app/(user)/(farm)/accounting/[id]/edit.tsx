export { EditTransactionScreen as default } from '@/features/accounting/TransactionForm';
