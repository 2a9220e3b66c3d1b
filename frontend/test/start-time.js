/** Where both the real and the fake timers' clocks start, so that no test depends on when it is run. */
exports.START_MS = Date.parse('2027-01-07T10:00:00+09:00');
