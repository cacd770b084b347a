import { readFileSync } from 'node:fs';

export function readExport(name) {
  return readFileSync(`server/test/fixtures/workout-exports/${name}.csv`, 'utf8');
}

export async function openImports(phone) {
  await phone.press('Settings');
  await phone.press(/^Import workouts/);
}

export async function pickCsvFile(phone, text) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({ name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
