import RootProviders from "./RootProviders";
import SheetModal from "./SheetModal";
import ToastHost from "./ToastHost";

/** RootProviders for the phone app, which has all of its code at launch. */
const AppProviders = (props) => (
  <RootProviders SheetComponent={SheetModal} toastHost={<ToastHost />} {...props} />
);

export default AppProviders;
