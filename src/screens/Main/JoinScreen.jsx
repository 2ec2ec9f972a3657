import { useState } from "react";
import FormScreenLayout from "@components/layout/FormScreenLayout";
import ScreenHeader from "@components/layout/ScreenHeader";
import JoinForm from "@components/trip/JoinForm";
import useDiscardConfirmation from "@hooks/useDiscardConfirmation";
import resetStack from "@utils/resetStack";
import routeNames from "@utils/routeNames";

/** The optional route parameter `code` comes from a join link. */
const JoinScreen = ({ navigation, route }) => {
  const code = route.params?.code;
  const [isDirty, setIsDirty] = useState(false);
  useDiscardConfirmation(isDirty);

  const openJoinedTrip = (trip) => {
    if (!navigation.isFocused()) return;
    resetStack(navigation, [{ name: routeNames.TRIP, params: { tripId: trip.id } }]);
  };

  return (
    <FormScreenLayout header={<ScreenHeader onBack={navigation.goBack} />}>
      <JoinForm
        key={code}
        initialCode={code}
        onJoined={openJoinedTrip}
        onDirtyChange={setIsDirty}
      />
    </FormScreenLayout>
  );
};

export default JoinScreen;
