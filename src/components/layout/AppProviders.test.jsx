import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import Toast from "react-native-toast-message";
import useDialogs from "@hooks/useDialogs";
import createAppStore from "@redux/createAppStore";
import { sessionStarted } from "@redux/slices/sessionSlice";
import { displayToast } from "@redux/slices/toastSlice";
import { membershipRevoked, tripEntered } from "@redux/slices/tripsSlice";
import createTestServices from "../../../test/support/createTestServices";
import AppProviders from "./AppProviders";

let services;
let store;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
});
afterEach(() => {
  store.dispose();
  jest.useRealTimers();
});

const createWrapper = () => {
  store = createAppStore(services);
  const Wrapper = ({ children }) => (
    <AppProviders services={services} store={store}>
      {children}
    </AppProviders>
  );
  return Wrapper;
};

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

const renderDialogs = async () => {
  const { result } = renderHook(useDialogs, { wrapper: createWrapper() });
  await waitFor(() => expect(result.current).toBeTruthy());
  return result.current;
};

test("a render error is reported and replaced by a screen whose button renders again", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const error = new Error("Render failed");
  const Content = jest.fn(() => {
    throw error;
  });
  render(<Content />, { wrapper: createWrapper() });
  expect(await screen.findByText("Something went wrong")).toBeVisible();
  expect(services.crashReporter.captureException.mock.calls).toEqual([[error]]);
  consoleError.mockRestore();

  Content.mockImplementation(() => <Text>Home</Text>);
  pressButton("Try again");
  expect(screen.getByText("Home")).toBeVisible();
});

test("unreadable storage shows a screen whose button reads it again", async () => {
  jest.spyOn(services.storage, "getAllKeys").mockRejectedValueOnce(new Error("I/O error"));
  render(<Text>Home</Text>, { wrapper: createWrapper() });
  expect(await screen.findByText("Couldn't open your trips")).toBeVisible();
  expect(screen.queryByText("Home")).toBeNull();

  pressButton("Try again");
  expect(await screen.findByText("Home")).toBeVisible();
});

test("a toast from before the mount is not shown, and a new one disappears by itself", async () => {
  const wrapper = createWrapper();
  store.dispatch(displayToast({ text: "Tom joined" }));
  render(<Text>Home</Text>, { wrapper });
  await screen.findByText("Home");
  expect(screen.queryByText("Tom joined")).toBeNull();

  await act(async () => store.dispatch(displayToast({ text: "Ria joined" })));
  expect(screen.getByText("Ria joined")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByText("Ria joined")).toBeNull();
});

test("a toast outlasts the previous toast's timeout, even if that is due before the render", async () => {
  render(<Text>Home</Text>, { wrapper: createWrapper() });
  await screen.findByText("Home");
  await act(async () => store.dispatch(displayToast({ text: "Tom joined" })));

  const originalShow = Toast.show;
  jest.spyOn(Toast, "show").mockImplementationOnce((options) => {
    originalShow(options);
    jest.advanceTimersByTime(5000);
  });
  await act(async () => store.dispatch(displayToast({ text: "Ria joined" })));
  expect(screen.getByText("Ria joined")).toBeOnTheScreen();
});

test("a dialog cancels the one that it replaces, and outlasts an earlier progress dialog", async () => {
  const { confirmAction, showProgress } = await renderDialogs();
  const answerPromises = [];
  act(() => {
    const hideProgress = showProgress();
    answerPromises.push(
      confirmAction({ title: "Sign out?" }),
      confirmAction({ title: "Switch trips?" }),
    );
    hideProgress();
  });
  expect(screen.queryByText("Sign out?")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(300));
  pressButton("OK");
  expect(await Promise.all(answerPromises)).toEqual([false, true]);
});

test("a double tap does not confirm the dialog that its first tap opened", async () => {
  const { confirmAction } = await renderDialogs();
  const onAnswer = jest.fn();
  for (const title of ["Block Ria?", "Get a new code too?"]) {
    act(() => void confirmAction({ title }).then(onAnswer));
    await act(() => jest.advanceTimersByTimeAsync(299));
    await act(async () => pressButton("OK"));
    expect(onAnswer).not.toHaveBeenCalled();

    await act(() => jest.advanceTimersByTimeAsync(1));
    await act(async () => pressButton("OK"));
    expect(onAnswer.mock.calls).toEqual([[true]]);
    onAnswer.mockClear();
  }
});

test("the end of the live trip cancels an open dialog", async () => {
  const { confirmAction } = await renderDialogs();
  const onAnswer = jest.fn();
  await act(async () => {
    store.dispatch(sessionStarted({ token: "token", user: { id: "ria" }, isSignedIn: false }));
    store.dispatch(tripEntered({ id: "trip-1", mode: "drive", status: "active", closesAt: null }));
  });
  act(() => void confirmAction({ title: "Leave this trip?" }).then(onAnswer));

  await act(async () => store.dispatch(membershipRevoked({ tripId: "trip-1" })));
  expect(onAnswer.mock.calls).toEqual([[false]]);
});
