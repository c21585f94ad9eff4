/** Returns an input of computeDeadline: 14 days after Monday, March 3, 2025, unless overridden. */
export function createDeadlineInput(overrides) {
  return {
    triggerAt: '2025-03-03T10:00',
    amount: 14,
    unit: 'days',
    direction: 'after',
    serviceMethod: 'electronic',
    state: 'NY',
    closures: [],
    ...overrides,
  };
}
