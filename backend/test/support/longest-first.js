const { default: Sequencer } = require('@jest/test-sequencer');

const isLong = ({ path }) => /generated-requests|\.batch\.ts$/.test(path);

/** A fresh clone has no timings, so Jest goes by file size and would leave the longest runs for last. */
module.exports = class LongestFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isLong(b) - isLong(a));
  }
};
