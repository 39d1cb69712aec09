import * as v from 'valibot';

/** Accepts an address with or without `https://`, and returns it without a trailing slash. */
export const ServerUrl = v.pipe(
  v.string(),
  v.trim(),
  v.transform((address) => (address.includes('://') ? address : `https://${address}`)),
  v.regex(/^https?:\/\/[^\s?#@]+$/i),
  v.url(),
  v.transform((address) => new URL(address).href.replace(/\/+$/, '')),
);
