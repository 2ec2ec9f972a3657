export { default as loadingAnimation } from "./loading.json";
