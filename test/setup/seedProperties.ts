import fc from 'fast-check';

// A fixed seed makes every property test repeatable. PROPERTY_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20_270_110) });
