import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import difference from 'lodash/difference';
import { expect, test } from './support';
import {
  listSeriousViolations,
  listSmallTargets,
} from './support/accessibility';
import { TOUR_SECTIONS } from './tour';
import { openStop, waitUntilSettled } from './tour/tour';

const SCREENS_DIRECTORY = path.join(__dirname, '../../src/screens');

// A finding does not end the tour, so that one run reports them all.
const softExpect = expect.configure({ soft: true });

// The registries are read as text, because importing them would load React Native.
function listRegisteredRoutes() {
  return readdirSync(SCREENS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => path.basename(filePath) === 'routes.ts')
    .map(filePath =>
      readFileSync(path.join(SCREENS_DIRECTORY, filePath), 'utf8'),
    )
    .flatMap(source => source.match(/\w+(?=: \{\s*getComponent)/g));
}

// Touch targets are smallest on the smallest supported phone.
test.use({ viewport: { width: 320, height: 568 } });

test('accessibility: the tour has a stop for every registered route', () => {
  const registeredRoutes = listRegisteredRoutes();
  const touredRoutes = Object.values(TOUR_SECTIONS)
    .flat()
    .map(stop => stop.name.split(':')[0]);

  expect(registeredRoutes).toContain('Dashboard');
  expect(difference(registeredRoutes, touredRoutes)).toEqual([]);
});

for (const [title, stops] of Object.entries(TOUR_SECTIONS)) {
  test(`accessibility: ${title}, in both themes`, async ({ page }) => {
    test.slow();
    for (const stop of stops) {
      await test.step(stop.name, async () => {
        await openStop(page, stop);
        await softExpect
          .poll(() => listSmallTargets(page), `${stop.name}, targets`)
          .toEqual([]);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitUntilSettled(page);
          await softExpect
            .poll(
              () => listSeriousViolations(page),
              `${stop.name}, ${colorScheme}`,
            )
            .toEqual([]);
        }
      });
    }
  });
}
