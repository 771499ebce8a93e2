export { default as appearance } from './appearance.js';
export { default as auth } from './auth.js';
export { default as calendar } from './calendar.js';
export { default as common } from './common.js';
export { default as errors } from './errors.js';
export { default as location } from './location.js';
export { default as receipts } from './receipts.js';
export { default as sync } from './sync.js';
