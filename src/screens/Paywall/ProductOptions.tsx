import { StyleSheet, View } from 'react-native';
import { AppText, ChoiceRow, RowGroup } from '../../components/ui';
import { SPACE, useColors } from '../../theme';
import type { BillingProduct } from '../../types/services/billing';

const PRODUCT_LABELS: Record<
  BillingProduct['kind'],
  { title: string; subtitle: string }
> = {
  lifetime: { title: 'Lifetime', subtitle: 'One purchase' },
  yearly: { title: 'Yearly', subtitle: 'Renews until cancelled' },
};

interface Props {
  products: BillingProduct[];
  selectedProductId: string;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function ProductOptions({
  products,
  selectedProductId,
  isDisabled,
  onSelect,
}: Props) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Premium options" style={styles.options}>
      {products.map(({ id, kind, displayPrice }) => {
        const { title, subtitle } = PRODUCT_LABELS[kind];
        const isSelected = id === selectedProductId;
        return (
          <RowGroup
            key={id}
            style={[
              styles.option,
              { borderColor: isSelected ? colors.accent : colors.card },
            ]}
          >
            <ChoiceRow
              role="radio"
              aria-label={`${title}, ${displayPrice}, ${subtitle}`}
              title={title}
              subtitle={subtitle}
              trailing={
                <AppText variant="heading" isFigure>
                  {displayPrice}
                </AppText>
              }
              isSelected={isSelected}
              disabled={isDisabled}
              onPress={() => onSelect(id)}
            />
          </RowGroup>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.sm },
  option: { borderWidth: 1.5 },
});
