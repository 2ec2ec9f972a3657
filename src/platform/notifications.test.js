import emitNotifeeEvent from "../../test/native/support/emitNotifeeEvent";
import resetNativeEnvironment from "../../test/native/support/resetNativeEnvironment";

const MESSAGE = { tripId: "trip-1", title: "R&R <3", body: "Jo: <b>wait</b> &amp; see" };

describe.each(["ios", "android"])("on %s", (os) => {
  let nativeModule;
  let notifications;
  let EventType;

  const getDisplayed = () => [...nativeModule.notificationsById.values()];
  const displayMessage = async () => {
    await notifications.display(MESSAGE);
    return getDisplayed()[0];
  };
  const press = (notification, isAppActive) =>
    emitNotifeeEvent({ type: EventType.PRESS, detail: { notification } }, { isAppActive });

  beforeEach(() => {
    nativeModule = resetNativeEnvironment(os).NotifeeApiModule;
    notifications = require("./notifications").default;
    ({ EventType } = require("@notifee/react-native"));
  });

  test("keeps one notification per trip, and cancels it", async () => {
    await displayMessage();
    await notifications.display({ ...MESSAGE, body: "Jo: second" });
    expect(getDisplayed()).toMatchObject([{ body: "Jo: second" }]);
    await notifications.cancel(MESSAGE.tripId);
    expect(getDisplayed()).toEqual([]);
  });

  test("shows and cancels an expiry warning beside the chat notification", async () => {
    await displayMessage();
    await notifications.displayExpiryWarning({ title: "Ridge loop", body: "Ends soon" });
    expect(getDisplayed()).toMatchObject([{ id: "chat:trip-1" }, { body: "Ends soon" }]);
    await notifications.cancelExpiryWarning();
    expect(getDisplayed()).toMatchObject([{ id: "chat:trip-1" }]);
  });

  test("shows markup as text", async () => {
    const expectedTextsByPlatform = {
      ios: { title: MESSAGE.title, body: MESSAGE.body },
      android: { title: "R&#38;R &#60;3", body: "Jo: &#60;b&#62;wait&#60;/b&#62; &#38;amp; see" },
    };
    expect(await displayMessage()).toMatchObject(expectedTextsByPlatform[os]);
  });

  test.each([true, false])("reports a press once, with isAppActive %s", async (isAppActive) => {
    const listener = jest.fn();
    notifications.subscribeToPress(listener);
    const notification = await displayMessage();
    emitNotifeeEvent({ type: EventType.DISMISSED, detail: { notification } }, { isAppActive });
    press(notification, isAppActive);
    expect(listener.mock.calls).toEqual([[{ tripId: "trip-1" }]]);

    nativeModule.getInitialNotification.mockResolvedValue({ notification });
    expect(await notifications.getInitialPress()).toBeNull();
  });

  test("returns a press that preceded every listener as the initial press", async () => {
    press(await displayMessage(), true);
    expect(await notifications.getInitialPress()).toEqual({ tripId: "trip-1" });
    expect(await notifications.getInitialPress()).toBeNull();
  });

  test("returns the launch notification once, and only if it is a chat notification", async () => {
    const serviceNotification = { id: "liveTrip", data: { tripId: "trip-1" } };
    nativeModule.getInitialNotification.mockResolvedValue({ notification: serviceNotification });
    expect(await notifications.getInitialPress()).toBeNull();

    nativeModule.getInitialNotification.mockResolvedValue({ notification: await displayMessage() });
    expect(await notifications.getInitialPress()).toEqual({ tripId: "trip-1" });
    expect(await notifications.getInitialPress()).toBeNull();
  });

  test("requests permission only while it is missing", async () => {
    await notifications.requestPermission();
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
    await notifications.requestPermission();
    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });
});
