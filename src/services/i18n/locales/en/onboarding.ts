export const onboarding = {
  tagline: 'Test the water. Get the exact dose. Keep the log.',
  privacy: 'No account and no tracking. Your data stays on this phone.',
  createPool: 'Create your first pool',
};
