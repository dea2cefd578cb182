import type { ReactNode } from 'react';
import { Fact } from './Fact';

/** In groups of eight, so that two hashes can be compared by eye. */
export function Hash({ label, value }: { label: string; value: string }): ReactNode {
  return <Fact mono label={label} value={value.replace(/.{8}(?=.)/g, '$& ')} />;
}
