import { useRouter } from 'expo-router';

/** Goes back to the envelope, or opens it when a link led straight here. */
export function useReturnToEnvelope(id: string): () => void {
  const router = useRouter();
  return () => router.dismissTo(`/envelope/${id}`);
}
