import sql from 'sql-template-tag';

import { markChanged } from './changeTracking';
import type { SqlConnection } from '../device/sqlConnection';
import type { BusinessProfile } from '../domain/records';

/** Returns empty details until the merchant has saved some. */
export async function selectBusinessProfile(connection: SqlConnection): Promise<BusinessProfile> {
  const [profile] = await connection.selectRows<BusinessProfile>(
    sql`SELECT name, phone, paymentInstructions FROM businessProfile`,
  );
  return profile ?? { name: null, phone: null, paymentInstructions: null };
}

export async function upsertBusinessProfile(
  connection: SqlConnection,
  { name, phone, paymentInstructions }: BusinessProfile,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    INSERT INTO businessProfile (id, name, phone, paymentInstructions, updatedAt)
    VALUES (1, ${name}, ${phone}, ${paymentInstructions}, ${now})
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, phone = excluded.phone,
      paymentInstructions = excluded.paymentInstructions, ${markChanged(now)}`);
}
