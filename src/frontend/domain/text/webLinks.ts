import { find } from 'linkifyjs';

interface WebLink {
  address: string;
  /** Without the scheme, `www.` and a closing slash. */
  shown: string;
}

/** Each web address in the text, once. No other scheme is offered, since text may be pasted from anywhere. */
export function webLinksIn(text: string): WebLink[] {
  // The scanner is built on first use, which text without a dot can spare.
  if (!text.includes('.')) return [];
  const addresses = find(text, 'url', { defaultProtocol: 'https' })
    .map(({ href }) => href.replace(/^https?/i, (scheme) => scheme.toLowerCase()))
    .filter((address) => /^https?:\/\//.test(address));
  return [...new Set(addresses)].map((address) => ({
    address,
    shown: address.replace(/^https?:\/\/(www\.)?|\/$/g, ''),
  }));
}
