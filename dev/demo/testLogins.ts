const PASSWORD = 'baithak-demo';

export const TEST_LOGINS = {
  /** Owns North Hall and Station Road Reading Room. */
  owner: { displayName: 'Sunita Verma', email: 'owner@example.com', password: PASSWORD },
  /** Has the `students` and `seats` permissions in North Hall. */
  manager: { displayName: 'Imran Khan', email: 'manager@example.com', password: PASSWORD },
  /** Has the `students`, `fees` and `expenses` permissions in North Hall. */
  cashier: { displayName: 'Deepak Yadav', email: 'cashier@example.com', password: PASSWORD },
  /** Owns a library with the longest names, the largest amounts, 500 seats and six shifts. */
  crowded: {
    displayName: 'Venkata Lakshminarasimha Subrahmanyam Chakravarthy',
    email: 'crowded@example.com',
    password: PASSWORD,
  },
};
