import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useColors } from '@/contexts/theme';
import { space } from '@/theme';

/** A longer logo is drawn lower, so that it never crowds out the words beside it. */
const MAX_WIDTH_IN_HEIGHTS = 3;

interface Props {
  url: string | null | undefined;
  height?: number;
  /** Shown where there is no logo, or it cannot be loaded. */
  fallback?: ReactNode;
}

function aspectRatioOf(url: string): Promise<number> {
  return new Promise((resolve, reject) =>
    Image.getSize(url, (width, height) => resolve(width / height), reject),
  );
}

/** The server gave it a ground of its own, so it reads on dark. The team's name goes beside it. */
export function TeamLogo({ url, height = space.xxl, fallback = null }: Props): ReactNode {
  const colors = useColors();
  const { data: aspectRatio } = useQuery({
    queryKey: ['logo', url],
    queryFn: () => aspectRatioOf(url ?? ''),
    enabled: Boolean(url),
    staleTime: Infinity,
  });
  if (!url || !aspectRatio) return fallback;

  const width = height * Math.min(aspectRatio, MAX_WIDTH_IN_HEIGHTS);
  const edge = { borderRadius: height / 5, borderWidth: 1, borderColor: colors.hairline };
  return (
    <Image
      aria-hidden
      source={{ uri: url }}
      style={[edge, { width, height: width / aspectRatio }]}
    />
  );
}
