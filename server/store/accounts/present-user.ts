import type { User } from '@core/schemas/account';
import type { UserRow } from '@server/schema/account-rows';

export function presentUser({ id, email, fullName, taxId, locale, createdAt }: UserRow): User {
  return { id, email, fullName, taxId, locale, createdAt };
}
