import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  BILLING_NOTICES,
  type BillingNotice,
} from '../../components/premium/billingNotices';
import {
  Banner,
  Button,
  EqualColumns,
  LoadingMessage,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type {
  BillingOutcome,
  BillingProduct,
  BillingResult,
  PaywallReason,
} from '../../types/services/billing';
import { BenefitList } from './BenefitList';
import { PaywallFrame } from './PaywallFrame';
import { PaywallIntro } from './PaywallIntro';
import { ProductOptions } from './ProductOptions';
import { PurchaseTerms } from './PurchaseTerms';
import { useProducts } from './useProducts';

/** In a shorter window the prices precede the benefits, so that Unlock is not shown without them. */
const FULL_LAYOUT_MIN_HEIGHT = 760;

const NO_PRODUCTS_NOTICE: BillingNotice = {
  tone: 'warning',
  message:
    "The store isn't offering Premium right now. Try again later, or restore an earlier purchase.",
};

function getProductsNotice(result: BillingResult<BillingProduct[]>) {
  if (!result.ok) {
    return BILLING_NOTICES[result.error] ?? NO_PRODUCTS_NOTICE;
  }
  return result.value.length === 0 ? NO_PRODUCTS_NOTICE : null;
}

interface Props {
  reason: PaywallReason;
}

export function PremiumOffer({ reason }: Props) {
  const { activeOperation, purchaseProduct, restorePurchase } = useAppState(
    'premium',
    state => state,
  );
  const { productsResult, loadProducts } = useProducts();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(
    null,
  );
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const products = productsResult?.ok ? productsResult.value : [];
  const product =
    products.find(({ id }) => id === selectedProductId) ?? products[0];
  const productsNotice = productsResult && getProductsNotice(productsResult);
  const notice = (outcome && BILLING_NOTICES[outcome]) ?? productsNotice;
  const isBusy = activeOperation !== null;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < FULL_LAYOUT_MIN_HEIGHT * fontScale;

  async function runOperation(operation: () => Promise<BillingOutcome | null>) {
    setOutcome(null);
    setOutcome(await operation());
  }

  function reloadProducts() {
    setOutcome(null);
    loadProducts();
  }

  // The notice is in the footer so that it is visible at any scroll position.
  const footer = (
    <>
      {notice && <Banner {...notice} />}
      <EqualColumns>
        <Button
          label="Restore"
          variant="secondary"
          isBusy={activeOperation === 'restore'}
          isDisabled={isBusy}
          onPress={() => runOperation(restorePurchase)}
        />
        {productsNotice ? (
          <Button
            label="Try again"
            isDisabled={isBusy}
            onPress={reloadProducts}
          />
        ) : (
          <Button
            label="Unlock"
            isBusy={activeOperation === 'purchase'}
            isDisabled={isBusy || !product || outcome === 'pending'}
            onPress={() =>
              product && runOperation(() => purchaseProduct(product))
            }
          />
        )}
      </EqualColumns>
    </>
  );

  return (
    <PaywallFrame footer={footer}>
      <PaywallIntro reason={reason} isCompact={isCompact} />
      {!isCompact && <BenefitList />}
      {productsResult === null && <LoadingMessage message="Loading prices…" />}
      {product && (
        <ProductOptions
          products={products}
          selectedProductId={product.id}
          isDisabled={isBusy}
          onSelect={setSelectedProductId}
        />
      )}
      {isCompact && <BenefitList />}
      <PurchaseTerms products={products} />
    </PaywallFrame>
  );
}
