/** Answers every onboarding step. `onStep(name)` runs before each step is left. */
export async function completeOnboarding(phone, onStep = async () => {}) {
  async function leaveStep(name) {
    await onStep(name);
    await phone.press('Continue');
  }

  await phone.fill('Name', 'Alex');
  await leaveStep('name');
  await phone.press(/^Metric/, 'radio');
  await leaveStep('units');
  await phone.press('Male', 'radio');
  await phone.fill('Year of birth', String(new Date().getFullYear() - 30));
  await leaveStep('about');
  await phone.fill('Height', '180');
  await phone.fill('Weight', '80');
  await leaveStep('size');
  await phone.press(/^Lose fat/, 'radio');
  await leaveStep('goal');
  await phone.press(/^Intermediate/, 'radio');
  await leaveStep('experience');
  await phone.press('Home', 'radio');
  await leaveStep('equipment');
  await phone.press(/^Moderately active/, 'radio');
  await leaveStep('activity');
  await phone.getText('Your daily targets').waitFor();
  await leaveStep('targets');
  await phone.getControl('Not now').waitFor();
  await onStep('health');
  await phone.press('Not now');
}

export async function signInWithPassword(phone, { email, password }) {
  await phone.press('I have an account');
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.press('Sign in');
}

export async function logBodyWeight(phone, text) {
  await phone.openTab('Body');
  await phone.press('Add entry');
  await phone.fill('Weight', text);
  await phone.press('Save entry');
  await phone.getControl('Save entry').waitFor({ state: 'hidden' });
}

export const BEST_RATINGS = [
  'Sleep quality: Great',
  'Energy: High',
  'Soreness: None',
  'Stress: None',
  'Mood: Great',
];

export async function submitCheckIn(phone, ratingLabels) {
  await phone.press('Do check-in');
  for (const label of ratingLabels) await phone.press(label, 'radio');
  await phone.press('Save check-in');
}
