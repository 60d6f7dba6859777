import type { DiagnosticEvent } from '@cobbletale/domain';
import type { Page, Request } from '@playwright/test';

import { createListener, injectRenderFault } from './community/steps';
import { getButton, getText, openApp } from './support/app';
import { expectAudioToAdvance, skipToStoryEnd } from './support/audio';
import { expect, test } from './support/fixtures';
import { fetchWalk, getPointNear, playFromStopList, startTour } from './support/tours';

function recordDiagnostics(page: Page) {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/diagnostics')) requests.push(request);
  });
  const listEvents = (): DiagnosticEvent[] =>
    requests.flatMap((request) => request.postDataJSON().events);
  return { requests, listEvents };
}

test("a signed-in listener's counts carry no token, user id or position", async ({ page }) => {
  const [walk, account] = await Promise.all([fetchWalk(), createListener()]);
  const stop = walk.stops[0]!;
  const { requests, listEvents } = recordDiagnostics(page);
  await startTour(page, walk, { account, position: getPointNear(stop, 200) });
  await playFromStopList(page, stop);
  await expectAudioToAdvance(page, stop);
  await skipToStoryEnd(page);

  await expect.poll(listEvents).toEqual([
    { kind: 'started', experienceId: walk.id },
    { kind: 'stop_heard', experienceId: walk.id, stopId: stop.id },
  ]);
  const headers = await Promise.all(requests.map((request) => request.allHeaders()));
  expect(headers.filter(({ authorization, cookie }) => authorization ?? cookie)).toEqual([]);
});

test('a crash is reported without its message, and offers a way back', async ({ context }) => {
  // The `page` fixture would fail this test for the error that it causes.
  const page = await context.newPage();
  const { listEvents } = recordDiagnostics(page);
  await injectRenderFault(page, 'My secret diary');
  await openApp(page, `/experience/${(await fetchWalk()).id}/reviews`);
  await expect(getText(page, 'Something went wrong')).toBeVisible();

  await getButton(page, 'Go to Explore').click();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
  await expect.poll(listEvents).toMatchObject([{ kind: 'crash', errorName: 'RangeError' }]);
  expect(JSON.stringify(listEvents())).not.toMatch(/secret|http/);
});
