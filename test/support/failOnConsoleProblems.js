const { format } = require('node:util');

const problems = [];

// Assigned and not spied, so that `jest.restoreAllMocks` leaves them in place.
for (const level of ['error', 'warn']) {
  console[level] = (...values) =>
    problems.push(new Error(`console.${level}: ${format(...values)}`));
}

afterEach(() => {
  const [firstProblem] = problems.splice(0);
  if (firstProblem) throw firstProblem;
});
