import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270109, numRuns: 100 });
