import { Suspense } from "react";
import RootProviders from "@components/layout/RootProviders";
import createLazyComponent from "../createLazyComponent";
import StaticSheet from "./StaticSheet";

const SheetModal = createLazyComponent(() => import("@components/layout/SheetModal"), StaticSheet);
const ToastHost = createLazyComponent(
  () => import("@components/layout/ToastHost"),
  () => null,
);

const LazySheetModal = (props) => (
  <Suspense>
    <SheetModal {...props} />
  </Suspense>
);

const toastHost = (
  <Suspense>
    <ToastHost showsEarlierToast />
  </Suspense>
);

/** RootProviders for the join page, which downloads its dialogs and toasts after the first render. */
const PageProviders = (props) => (
  <RootProviders SheetComponent={LazySheetModal} toastHost={toastHost} {...props} />
);

export default PageProviders;
