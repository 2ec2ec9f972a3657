import Plus from "lucide-react-native/icons/plus";
import useIsShortWindow from "@hooks/useIsShortWindow";
import Button from "../Button";
import ButtonRow from "../ButtonRow";

/** In a short window the buttons share one row, which leaves room for the trips. */
const HomeActions = ({ onCreateTrip, onJoinTrip }) => {
  const createProps = { title: "Create trip", onPress: onCreateTrip };
  const joinProps = { title: "Join trip", variant: "secondary", onPress: onJoinTrip };

  if (useIsShortWindow()) return <ButtonRow buttons={[createProps, joinProps]} />;
  return (
    <>
      <Button icon={Plus} {...createProps} />
      <Button {...joinProps} />
    </>
  );
};

export default HomeActions;
