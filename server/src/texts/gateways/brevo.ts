import type { Gateway } from './gateway';

const BREVO_URL = 'https://api.brevo.com/v3/transactionalSMS/send';

/** The GSM 03.38 alphabet with its extension table is printable ASCII except "`", and these. */
const GSM_7_NON_ASCII = '£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€';

// The bundler does not escape a regex literal, and V8 would then store the whole bundle as UTF-16.
const GSM_7_TEXT = new RegExp(`^[ -_a-~${GSM_7_NON_ASCII}]*$`);

interface BrevoOptions {
  readonly url?: string;
  readonly sender: string;
  readonly apiKey: string;
}

export function createBrevoGateway({ url = BREVO_URL, sender, apiKey }: BrevoOptions): Gateway {
  return {
    url,
    headers: { 'content-type': 'application/json', 'api-key': apiKey },
    buildBody: (text): string => {
      // Without the flag Brevo replaces characters outside GSM-7; with it a text can cost more.
      const unicodeEnabled = !GSM_7_TEXT.test(text.content);
      return JSON.stringify({ sender, ...text, type: 'transactional', unicodeEnabled });
    },
    failureCodes: new Map([['not_enough_credits', 'no-credit']]),
  };
}
