import path from 'node:path';

import { BusinessApi, type Credentials } from '../support/BusinessApi';
import { test as base } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

type SampleUser = 'admin' | 'callcenter' | 'driver' | 'driver2' | 'plant' | 'accounting';

/** The logins of dev/README.md. */
export function getSampleCredentials(user: SampleUser): Credentials {
  return { email: `${user}@kirkit.test`, password: 'kirkit-demo' };
}

export interface ScreenshotOptions {
  /** The phone's font scale setting, where 1 is 100%. */
  fontScale: number;
}

export const test = base.extend<ScreenshotOptions & { captureScreen: (name: string) => Promise<void> }>({
  fontScale: [1, { option: true }],

  context: async ({ context, fontScale }, use) => {
    await scaleText(context, fontScale);
    await use(context);
  },

  page: async ({ page }, use) => {
    await use(page);
    // A route handler that still waits for a response would fail when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  // The sample business, which all screenshot tests of a run share.
  api: async ({ request }, use) => use(await BusinessApi.signIn(request, getSampleCredentials('admin'))),

  captureScreen: ({ page, language }, use, { file, project }) => {
    const featureDirectory = path.join(OUTPUT_DIRECTORY, path.basename(file, '.screenshots.ts'));
    return use((name) =>
      captureScreen(page, path.join(featureDirectory, `${name}.${project.name}.png`), language),
    );
  },
});

/** For walks that change data, which would accumulate in the sample business with every project. */
export const testInOwnBusiness = test.extend({
  api: async ({ request, language }, use) => use(await BusinessApi.register(request, { language })),
});

export { expect } from '../support/fixtures';
