import { createRoot } from "react-dom/client";
import createAppStore from "@redux/createAppStore";
import InactiveTabView from "./components/InactiveTabView";
import PageProviders from "./components/PageProviders";
import createTabLock from "./createTabLock";
import fitToVisualViewport from "./fitToVisualViewport";
import JoinPage from "./JoinPage";
import createBrowserServices from "./platform/createBrowserServices";

const services = createBrowserServices("roamcall");
const rootElement = document.getElementById("root");
const root = createRoot(rootElement);
let store = null;

const tabLock = createTabLock({
  onAcquired() {
    // A new store reads whatever the previously active tab has written.
    store = createAppStore(services);
    root.render(
      <PageProviders services={services} store={store}>
        <JoinPage />
      </PageProviders>,
    );
  },
  onLost() {
    store.dispose();
    root.render(<InactiveTabView onActivate={tabLock.acquire} />);
  },
});

fitToVisualViewport(rootElement);
tabLock.acquire();
