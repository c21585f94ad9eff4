import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { importDirectory } from './importDirectory.mjs';
import { startPreview } from './preview.mjs';
import { startDevServer } from './servers.mjs';

const modules = await importDirectory('flows');
const preview = await startPreview(await startDevServer());
after(preview.stop);

// A flow is `{ name, run(page), ...options of openApp }`.
for (const [feature, { flows }] of modules) {
  for (const { name, run, ...options } of flows) {
    test(`${feature}: ${name}`, async context => {
      const { page, problems } = await preview.openApp(options);
      context.after(() => page.context().close());
      await run(page);
      assert.deepEqual(problems, []);
    });
  }
}
