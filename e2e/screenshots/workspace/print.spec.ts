import { createOpenEvent, findSeedTournament } from '../../support/events';
import { test } from '../../support/fixtures';
import { openEventPage } from '../../support/workspace';

for (const documentName of ['draws', 'order-of-play', 'score-sheets', 'poster']) {
  test(`print ${documentName}`, async ({ page, captureScreen }) => {
    const tournament = await findSeedTournament();
    await openEventPage(page, tournament, `print?document=${documentName}`);
    await page.getByRole('document', { name: 'Preview' }).waitFor();
    await captureScreen(`print-${documentName}`);
  });
}

test('print without a draw', async ({ page, captureScreen }) => {
  await openEventPage(page, await createOpenEvent(), 'print');
  await page.getByText('Nothing to print').waitFor();
  await captureScreen('print-empty');
});
