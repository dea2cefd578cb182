import { throwIfRefused } from '@core/api/client';
import type { Report } from '@core/schemas/report';

export async function verifyOnline({ url }: { url: string }, file: Uint8Array) {
  const body = new FormData();
  body.append('file', new Blob([file]), 'signed.pdf');
  const response = await fetch(`${url}/verifications`, { method: 'POST', body });
  await throwIfRefused(response);
  return (await response.json()) as Report;
}
