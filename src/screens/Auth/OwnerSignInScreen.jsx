import { StyleSheet, View } from "react-native";
import { useStore } from "react-redux";
import { SignInIllustration } from "@assets/illustrations";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import Button from "@components/Button";
import ScreenHeader from "@components/layout/ScreenHeader";
import ScreenLayout from "@components/layout/ScreenLayout";
import RequestError from "@components/RequestError";
import useRequest from "@hooks/useRequest";
import { selectHasAllowance } from "@redux/selectors/allowanceSelectors";
import { signIn } from "@redux/thunks/sessionThunks";
import routeNames from "@utils/routeNames";

const OwnerSignInScreen = ({ navigation }) => {
  const store = useStore();
  const { isPending, error, sendRequest } = useRequest(signIn);

  const signInOwner = async () => {
    if (!(await sendRequest()).isSuccess || !navigation.isFocused()) return;
    navigation.replace(
      selectHasAllowance(store.getState()) ? routeNames.CREATE_TRIP : routeNames.PAYWALL,
    );
  };

  return (
    <ScreenLayout
      header={<ScreenHeader onBack={navigation.goBack} />}
      contentStyle={styles.content}
      footer={
        <>
          <RequestError error={error} onRetry={signInOwner} />
          <Button title="Sign in" isLoading={isPending} onPress={signInOwner} />
        </>
      }
    >
      <SignInIllustration style={styles.illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          See your crew.{"\n"}Talk to your crew.
        </AppText>
        <AppText color={palette.textMuted}>
          Sign in to start a trip. Your first three are free, and your crew joins without an
          account.
        </AppText>
      </View>
      <AppText variant="caption" color={palette.textMuted} style={styles.note}>
        No email or password. Your account belongs to this phone.
      </AppText>
    </ScreenLayout>
  );
};

export default OwnerSignInScreen;

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
  illustration: { marginTop: "auto" },
  text: { gap: 10, marginTop: 4 },
  note: { marginTop: "auto", textAlign: "center" },
});
