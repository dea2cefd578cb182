import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { LacreError } from '@core/errors';
import type { Invitation } from '@core/schemas/invitation';
import { api } from '@/api/client';

export interface InvitationLink {
  envelopeId: string;
  token: string;
}

export function useInvitation(token: string): UseQueryResult<Invitation> {
  return useQuery({
    queryKey: ['invitation', token],
    queryFn: () => api('getInvitation', { token }),
  });
}

export function isNotFound({ error }: { error: unknown }): boolean {
  return error instanceof LacreError && error.code === 'not_found';
}
