import { StyleSheet, View } from 'react-native';
import { LEGAL_DOCUMENTS } from '../../components/premium/legalDocuments';
import { useLegalLinks } from '../../components/premium/useLegalLinks';
import { AppText, TextButton } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { SPACE } from '../../theme';
import type { BillingProduct } from '../../types/services/billing';

interface Props {
  products: BillingProduct[];
}

export function PurchaseTerms({ products }: Props) {
  const { storeName } = useServices().appInfo;
  const { openLegalDocument } = useLegalLinks();
  const subscription = products.find(product => product.kind === 'yearly');
  return (
    <View>
      <AppText variant="caption" tone="neutral" align="center">
        {`Covers the devices that use your ${storeName} account.`}
        {subscription &&
          ` Yearly renews at ${subscription.displayPrice} a year unless you cancel in that account at least 24 hours before it renews.`}
      </AppText>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map(documentId => (
          <TextButton
            key={documentId}
            label={LEGAL_DOCUMENTS[documentId].title}
            onPress={() => openLegalDocument(documentId)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.xxl,
  },
});
