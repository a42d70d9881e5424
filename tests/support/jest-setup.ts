import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });

// The Supabase SDK warns each time it is loaded on Node 20, and of outages that tests cause.
const { warn } = console;
console.warn = (...args) => /Node.js 20 and below|AuthRetryable/.test(args[0]) || warn(...args);
