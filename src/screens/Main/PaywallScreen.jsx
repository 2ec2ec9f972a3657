import Store from "lucide-react-native/icons/store";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { PaywallIllustration } from "@assets/illustrations";
import palette from "@assets/palette";
import { FREE_TRIP_COUNT } from "@common/limits";
import AppText from "@components/AppText";
import ProductOption from "@components/billing/ProductOption";
import { describeCharge } from "@components/billing/productTexts";
import Button from "@components/Button";
import ScreenHeader from "@components/layout/ScreenHeader";
import ScreenLayout from "@components/layout/ScreenLayout";
import ListRow from "@components/ListRow";
import LoadingState from "@components/LoadingState";
import RequestError from "@components/RequestError";
import RowGroup from "@components/RowGroup";
import useIsShortWindow from "@hooks/useIsShortWindow";
import useRequest from "@hooks/useRequest";
import { displayToast } from "@redux/slices/toastSlice";
import { fetchProducts, purchaseProduct, restorePurchases } from "@redux/thunks/billingThunks";
import routeNames from "@utils/routeNames";

const PaywallScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const isShortWindow = useIsShortWindow();
  const { error: productsError, sendRequest: requestProducts } = useRequest(fetchProducts);
  const purchase = useRequest(purchaseProduct);
  const restoration = useRequest(restorePurchases);
  const [products, setProducts] = useState(null);
  const [selectedKind, setSelectedKind] = useState("yearly");
  const selectedProduct = products?.find(({ kind }) => kind === selectedKind) ?? products?.[0];
  const isStoreUnavailable = products?.length === 0;

  const loadProducts = useCallback(async () => {
    const { isSuccess, payload } = await requestProducts();
    if (isSuccess) setProducts(payload);
  }, [requestProducts]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  const continueToForm = (toastText) => {
    dispatch(displayToast({ text: toastText, tone: "success" }));
    // Returns to the open form, or replaces this screen with a new one.
    if (navigation.isFocused()) navigation.popTo(routeNames.CREATE_TRIP);
  };

  const buySelectedProduct = async () => {
    restoration.clearError();
    const { payload: hasAllowance } = await purchase.sendRequest({ productId: selectedProduct.id });
    if (hasAllowance) continueToForm("Purchase complete");
  };

  const restoreAllowance = async () => {
    purchase.clearError();
    const { isSuccess, payload: hasAllowance } = await restoration.sendRequest();
    if (hasAllowance) continueToForm("Purchases restored");
    else if (isSuccess) dispatch(displayToast({ text: "No purchases to restore" }));
  };

  const purchaseFooter = selectedProduct && (
    <>
      <RequestError error={purchase.error} onRetry={buySelectedProduct} />
      <RequestError error={restoration.error} onRetry={restoreAllowance} />
      <AppText variant="caption" color={palette.textMuted} style={styles.terms}>
        {describeCharge(selectedProduct)}
      </AppText>
      <Button
        title="Continue"
        isLoading={purchase.isPending}
        disabled={restoration.isPending}
        onPress={buySelectedProduct}
      />
      <Button
        title="Restore"
        variant="text"
        size="small"
        isLoading={restoration.isPending}
        disabled={purchase.isPending}
        onPress={restoreAllowance}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader onClose={navigation.goBack} />}
      footer={
        isStoreUnavailable ? (
          <Button title="Join trip" onPress={() => navigation.replace(routeNames.JOIN)} />
        ) : (
          purchaseFooter
        )
      }
      contentStyle={styles.content}
    >
      {(!isShortWindow || isStoreUnavailable) && <PaywallIllustration />}
      <View style={styles.text}>
        <AppText role="heading" variant={isShortWindow ? "title" : "display"}>
          Keep travelling together
        </AppText>
        <AppText color={palette.textMuted}>You've used your {FREE_TRIP_COUNT} free trips.</AppText>
      </View>
      <RequestError error={productsError} onRetry={loadProducts} />
      {!products && !productsError && <LoadingState label="Loading prices…" />}
      {isStoreUnavailable && (
        <RowGroup>
          <ListRow
            icon={Store}
            label="Purchases are unavailable"
            description="You can still join any trip that someone else starts."
          />
        </RowGroup>
      )}
      {selectedProduct && (
        <View role="radiogroup" aria-label="Plan" style={styles.products}>
          {products.map((product) => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              onPress={() => setSelectedKind(product.kind)}
            />
          ))}
        </View>
      )}
    </ScreenLayout>
  );
};

export default PaywallScreen;

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 8 },
  text: { gap: 4 },
  products: { gap: 10 },
  terms: { textAlign: "center" },
});
