import * as fc from 'fast-check';

fc.configureGlobal({ seed: 280, numRuns: 200 });
