export default [
  {
    name: 'Expenses',
    path: 'expenses',
    title: 'Expenses',
    load: () => import('./Expenses'),
    options: { namesCar: true },
  },
  {
    name: 'ExpenseForm',
    path: 'expense-form/:id?',
    title: 'Expense',
    load: () => import('./ExpenseForm'),
  },
];
