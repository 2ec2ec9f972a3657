import { useState } from "react";

/**
 * Tracks a card's latest action. `runAction(name, action)` sets `pendingName` while `action` runs.
 * `outcome` is then `{text, isError}`, where `text` is the action's result or its error message.
 */
const usePanelAction = () => {
  const [pendingName, setPendingName] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const runAction = async (name, action) => {
    setPendingName(name);
    try {
      setOutcome({ text: await action(), isError: false });
    } catch (error) {
      setOutcome({ text: error.message, isError: true });
    }
    setPendingName(null);
  };

  return { pendingName, outcome, runAction };
};

export default usePanelAction;
