import CreditCard from "lucide-react-native/icons/credit-card";
import SegmentedControl from "../../../web/components/SegmentedControl";
import PanelCard from "./PanelCard";
import usePreview from "./usePreview";

const OUTCOME_OPTIONS = [
  { value: "success", label: "Succeeds" },
  { value: "cancel", label: "Cancelled" },
  { value: "failure", label: "Fails" },
];

const BillingCard = () => {
  const { simulation, settings } = usePreview();

  return (
    <PanelCard
      icon={CreditCard}
      title="Next purchase"
      description="The Paywall opens after three trips."
    >
      <SegmentedControl
        role="radiogroup"
        label="Purchase outcome"
        options={OUTCOME_OPTIONS}
        value={settings.billingOutcome}
        onChange={(value) => simulation.updateSettings({ billingOutcome: value })}
      />
    </PanelCard>
  );
};

export default BillingCard;
