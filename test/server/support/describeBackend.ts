import { TestBackend } from './TestBackend';
import { hasTestDatabase } from './testDatabase';

export interface BackendFixture {
  backend: TestBackend;
  /** An instance with the default settings. */
  serverUrl: string;
}

/** Declares a Jest suite with a backend of its own. `fixture` is filled before its first test. */
export function describeBackend(name: string, declareTests: (fixture: BackendFixture) => void) {
  (hasTestDatabase(name) ? describe : describe.skip)(name, () => {
    const fixture = {} as BackendFixture;
    beforeAll(async () => {
      fixture.backend = await TestBackend.create();
      fixture.serverUrl = (await fixture.backend.startServer()).url;
    });
    afterAll(() => fixture.backend.stop());
    declareTests(fixture);
  });
}
