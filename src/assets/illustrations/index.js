export { default as EmptyChatIllustration } from "./EmptyChatIllustration";
export { default as JoinIllustration } from "./JoinIllustration";
export { default as NoTripsIllustration } from "./NoTripsIllustration";
export { default as PaywallIllustration } from "./PaywallIllustration";
export { default as SignInIllustration } from "./SignInIllustration";
export { default as TripEndedIllustration } from "./TripEndedIllustration";
