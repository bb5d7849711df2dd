import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type {
  BillingProduct,
  BillingResult,
} from '../../types/services/billing';

/** `productsResult` is null while the store is being asked. */
export function useProducts() {
  const { billing } = useServices();
  const [productsResult, setProductsResult] = useState<BillingResult<
    BillingProduct[]
  > | null>(null);

  const loadProducts = useCallback(async () => {
    setProductsResult(null);
    setProductsResult(await billing.getProducts());
  }, [billing]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return { productsResult, loadProducts };
}
