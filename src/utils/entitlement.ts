import * as z from 'zod';

export const FREE_CALL_LIMIT = 30;

export const entitlementSchema = z.object({
  unlocked: z.boolean(),
  freeCallsUsed: z.int().min(0).max(FREE_CALL_LIMIT),
  /** When the store last confirmed ownership, or null if it never has. */
  lastVerifiedAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_ENTITLEMENT: Entitlement = {
  unlocked: false,
  freeCallsUsed: 0,
  lastVerifiedAt: null,
};

export function countRemainingFreeCalls(entitlement: Entitlement): number {
  return FREE_CALL_LIMIT - entitlement.freeCallsUsed;
}

export function canMakeCall(entitlement: Entitlement): boolean {
  return entitlement.unlocked || countRemainingFreeCalls(entitlement) > 0;
}
