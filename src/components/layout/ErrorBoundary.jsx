import { Component } from "react";
import FailureScreen from "./FailureScreen";

/** React has no hook for catching render errors, so this is a class. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        description="Roamcall couldn't show this screen. Your trips and messages are still saved."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
