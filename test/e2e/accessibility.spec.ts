import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import difference from 'lodash/difference';
import { SCREEN_CASE_GROUPS } from './screenCases/index';
import { openScreenCase, waitUntilSettled } from './screenCases/screenCase';
import { expect, test } from './support';
import {
  listSeriousViolations,
  listSmallTargets,
} from './support/accessibility';

const SCREENS_DIRECTORY = path.join(__dirname, '../../src/screens');

// A finding does not end the test, so that one run reports them all.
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

test('accessibility: every registered route has a screen case', () => {
  const registeredRoutes = listRegisteredRoutes();
  const coveredRoutes = Object.values(SCREEN_CASE_GROUPS)
    .flat()
    .map(screenCase => screenCase.name.split(':')[0]);

  expect(registeredRoutes).toContain('Dashboard');
  expect(difference(registeredRoutes, coveredRoutes)).toEqual([]);
});

for (const [title, screenCases] of Object.entries(SCREEN_CASE_GROUPS)) {
  test(`accessibility: ${title}, in both themes`, async ({ page }) => {
    test.slow();
    for (const screenCase of screenCases) {
      await test.step(screenCase.name, async () => {
        await openScreenCase(page, screenCase);
        await softExpect
          .poll(() => listSmallTargets(page), `${screenCase.name}, targets`)
          .toEqual([]);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitUntilSettled(page);
          await softExpect
            .poll(
              () => listSeriousViolations(page),
              `${screenCase.name}, ${colorScheme}`,
            )
            .toEqual([]);
        }
      });
    }
  });
}
