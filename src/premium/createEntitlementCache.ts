import type { Entitlement } from '../types/entitlement';
import type { ValueRepository } from '../types/repositories';
import type {
  BillingResult,
  StoreEntitlement,
} from '../types/services/billing';

const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: null,
  verifiedAt: null,
  freeRunUsed: false,
};

/** The last verified entitlement, kept in storage so that premium works offline. */
interface EntitlementCache {
  loadEntitlement(): Promise<void>;
  getEntitlement(): Entitlement;
  markFreeRunUsed(): Promise<void>;
  /** Stores the result of a purchase or restore, which supersedes every query in progress. */
  saveStoreEntitlement(storeEntitlement: StoreEntitlement): Promise<void>;
  /** Stores the answer of `query`, unless it is an error or has been superseded. */
  refreshEntitlement(
    query: () => Promise<BillingResult<StoreEntitlement>>,
  ): Promise<void>;
}

export function createEntitlementCache(
  repository: ValueRepository<Entitlement>,
  onChange: (entitlement: Entitlement) => void,
): EntitlementCache {
  let entitlement = FREE_ENTITLEMENT;
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  async function updateEntitlement(changes: Partial<Entitlement>) {
    entitlement = { ...entitlement, ...changes };
    onChange(entitlement);
    // After a failed write, the next launch rebuilds the record from the store and the secure flag.
    await repository.saveValue(entitlement).catch(() => {});
  }

  async function applyAnswer(answer: StoreEntitlement, sequenceNumber: number) {
    if (sequenceNumber < appliedSequenceNumber) {
      return;
    }
    appliedSequenceNumber = sequenceNumber;
    if (answer.premium || entitlement.premium) {
      await updateEntitlement({
        ...answer,
        verifiedAt: new Date().toISOString(),
      });
    }
  }

  return {
    async loadEntitlement() {
      entitlement = (await repository.getValue()) ?? FREE_ENTITLEMENT;
      onChange(entitlement);
    },
    getEntitlement: () => entitlement,
    async markFreeRunUsed() {
      if (!entitlement.freeRunUsed) {
        await updateEntitlement({ freeRunUsed: true });
      }
    },
    saveStoreEntitlement: storeEntitlement =>
      applyAnswer(storeEntitlement, ++lastSequenceNumber),
    async refreshEntitlement(query) {
      const sequenceNumber = ++lastSequenceNumber;
      const result = await query();
      if (result.ok) {
        await applyAnswer(result.value, sequenceNumber);
      }
    },
  };
}
