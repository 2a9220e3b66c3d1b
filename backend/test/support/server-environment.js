const { TestEnvironment } = require('jest-environment-node');
const { setTimeout: sleep } = require('node:timers/promises');
const { keepEngineCompiled } = require('./keep-engine-compiled');

const CLOSING_LIMIT_MS = 10_000;
// Standard output and Jest's own channel, which Node opens on first use.
const JESTS_OWN = ['PipeWrap', 'TTYWrap'];

const openHandles = () =>
  process.getActiveResourcesInfo().filter((kind) => !JESTS_OWN.includes(kind));

/** Fails a test file that leaves a timer, socket or thread behind, as a server that doesn't close fully would. */
module.exports = class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    if (!process.env.TEST_DATABASE_URL) await keepEngineCompiled();
    this.openBefore = openHandles().length;
  }

  async handleTestEvent({ name, describeBlock }, state) {
    const endsSpecOfBatch =
      name === 'run_describe_finish' && describeBlock.name.endsWith('.spec.ts');
    if (name !== 'run_finish' && !endsSpecOfBatch) return;
    const giveUpAt = Date.now() + CLOSING_LIMIT_MS;
    const isLeaking = () => openHandles().length > this.openBefore;
    do {
      await sleep(20);
      // A timer counts as open until its callback's turn is over.
      await new Promise((resolve) => setImmediate(resolve));
    } while (isLeaking() && Date.now() < giveUpAt);
    if (!isLeaking()) return;
    const culprit = describeBlock?.name ?? 'This file';
    state.unhandledErrors.push(
      new Error(`${culprit} left open: ${openHandles()}`),
    );
    this.openBefore = openHandles().length;
  }
};
