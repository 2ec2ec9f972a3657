import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import Button from "@components/Button";
import FormScreenLayout from "@components/layout/FormScreenLayout";
import ScreenHeader from "@components/layout/ScreenHeader";
import DestinationField from "@components/map/DestinationField";
import RequestError from "@components/RequestError";
import useDestinationField from "@hooks/useDestinationField";
import useDiscardConfirmation from "@hooks/useDiscardConfirmation";
import { validateFields } from "@hooks/useField";
import useRequest from "@hooks/useRequest";
import { selectLiveTripId, selectTrip } from "@redux/selectors/tripSelectors";
import { updateTrip } from "@redux/thunks/tripThunks";

const TripDestinationScreen = ({ navigation, route }) => {
  const { tripId } = route.params;
  const savedDestination = useSelector((state) => selectTrip(state, tripId)?.destination ?? null);
  const field = useDestinationField(savedDestination);
  const { value: destination, isDirty, isEmpty } = field;
  const { sendRequest, isPending, error } = useRequest(updateTrip);
  const [isSaved, setIsSaved] = useState(false);
  const shouldClose = useSelector(selectLiveTripId) !== tripId || isSaved;
  useDiscardConfirmation(isDirty && !shouldClose);

  useEffect(() => {
    if (shouldClose && navigation.isFocused()) navigation.goBack();
  }, [navigation, shouldClose]);

  const saveDestination = async () => {
    if (!validateFields([field])) return;
    if ((await sendRequest({ tripId, destination })).isSuccess) setIsSaved(true);
  };

  return (
    <FormScreenLayout
      header={<ScreenHeader title="Destination" onBack={navigation.goBack} />}
      footer={
        <>
          <RequestError error={error} onRetry={saveDestination} />
          <Button
            title={savedDestination && isEmpty ? "Remove destination" : "Save destination"}
            disabled={!isDirty}
            isLoading={isPending}
            onPress={saveDestination}
          />
        </>
      }
    >
      <AppText color={palette.textMuted}>
        Put the pin where you'll meet. Your crew shows as arrived when they get there.
      </AppText>
      <DestinationField label="Destination" field={field} />
    </FormScreenLayout>
  );
};

export default TripDestinationScreen;
