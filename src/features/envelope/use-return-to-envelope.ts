import { useRouter } from 'expo-router';
import { routes } from '@/routes';

/** Goes back to the envelope, or opens it when a link led straight here. */
export function useReturnToEnvelope(id: string): () => void {
  const router = useRouter();
  return () => router.dismissTo(routes.envelope(id));
}
