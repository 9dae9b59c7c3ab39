export default {
  testDir: 'tests/browser',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
};
