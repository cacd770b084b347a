export async function openAssessments(phone) {
  await phone.openTab('Body');
  await phone.press(/^Assessments/);
}

export async function openSupplements(phone) {
  await phone.openTab('Body');
  await phone.press(/^Supplements/);
}

/** Answers the open questionnaire from its first question, with one option index a question. */
export async function answerQuestions(phone, optionIndexes) {
  for (const [questionIndex, optionIndex] of optionIndexes.entries()) {
    await phone.getText(new RegExp(`^${questionIndex + 1} of \\d+$`)).waitFor();
    await phone.page.getByRole('radio').nth(optionIndex).click();
  }
}
