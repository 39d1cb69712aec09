import type { Gateway } from './gateway';

interface HttpGatewayOptions {
  readonly url: string;
  readonly sender: string;
  readonly bearerToken?: string;
}

export function createHttpGateway({ url, sender, bearerToken }: HttpGatewayOptions): Gateway {
  const headers: Record<string, string> = { 'content-type': 'application/json' };
  if (bearerToken) headers.authorization = `Bearer ${bearerToken}`;
  return {
    url,
    headers,
    buildBody: (text) => JSON.stringify({ sender, ...text, type: 'transactional' }),
  };
}
