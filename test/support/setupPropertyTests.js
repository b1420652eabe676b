import * as fc from 'fast-check';

// A fixed seed makes every property test repeatable. Set PROPERTY_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
