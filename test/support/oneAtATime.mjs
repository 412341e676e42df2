import runner from 'jest-runner';

/** For tests that share the stack's one clock and its fault switches. */
export default class OneAtATime extends runner.default {
  isSerial = true;
}
