import UserRound from "lucide-react-native/icons/user-round";
import { useSelector } from "react-redux";
import FormScreenLayout from "@components/layout/FormScreenLayout";
import ScreenHeader from "@components/layout/ScreenHeader";
import ListRow from "@components/ListRow";
import AboutSettings from "@components/settings/AboutSettings";
import AccountSettings from "@components/settings/AccountSettings";
import AlertSettings from "@components/settings/AlertSettings";
import DisplayNameForm from "@components/settings/DisplayNameForm";
import SettingsGroup from "@components/settings/SettingsGroup";
import { selectUser } from "@redux/slices/sessionSlice";

const SettingsScreen = ({ navigation }) => {
  const user = useSelector(selectUser);

  return (
    <FormScreenLayout header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      {user ? (
        <DisplayNameForm savedName={user.displayName ?? ""} />
      ) : (
        <SettingsGroup title="Profile">
          <ListRow
            icon={UserRound}
            label="Display name"
            description="You'll choose one when you create or join a trip"
          />
        </SettingsGroup>
      )}
      <AlertSettings />
      <AccountSettings />
      <AboutSettings />
    </FormScreenLayout>
  );
};

export default SettingsScreen;
