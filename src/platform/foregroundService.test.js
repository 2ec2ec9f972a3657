import { setImmediate as flushPromises } from "node:timers/promises";
import emitNotifeeEvent from "../../test/native/support/emitNotifeeEvent";
import resetNativeEnvironment from "../../test/native/support/resetNativeEnvironment";

/** The values of android.content.pm.ServiceInfo. */
const ServiceType = { MEDIA_PLAYBACK: 2, LOCATION: 8, MICROPHONE: 128 };
const TASK_ID = 7;
const NOTICE = {
  tripId: "trip-1",
  title: "Coast weekend",
  body: "Sharing location",
  actions: [{ id: "leave", title: "Leave" }],
  usesLocation: true,
  usesMicrophone: true,
};

let nativeModules;
let foregroundService;

const loadAdapter = (os) => {
  nativeModules = resetNativeEnvironment(os);
  foregroundService = require("./foregroundService").default;
};
const getDisplayed = () => [...nativeModules.NotifeeApiModule.notificationsById.values()];
const startServiceTask = () =>
  require("react-native").AppRegistry.startHeadlessTask(
    TASK_ID,
    "app.notifee.foreground-service-headless-task",
    {},
  );
const isServiceTaskFinished = async () => {
  await flushPromises();
  return nativeModules.HeadlessJsTaskSupport.notifyTaskFinished.mock.calls.flat().includes(TASK_ID);
};

beforeEach(() => loadAdapter("android"));

test.each([
  [false, false, [ServiceType.MEDIA_PLAYBACK]],
  [true, false, [ServiceType.MEDIA_PLAYBACK, ServiceType.LOCATION]],
  [false, true, [ServiceType.MEDIA_PLAYBACK, ServiceType.MICROPHONE]],
  [true, true, Object.values(ServiceType)],
])(
  "updates the types for usesLocation %s and usesMicrophone %s",
  async (usesLocation, usesMicrophone, foregroundServiceTypes) => {
    await foregroundService.start(NOTICE);
    await foregroundService.start({ ...NOTICE, usesLocation, usesMicrophone });
    expect(getDisplayed()).toMatchObject([
      { title: "Coast weekend", android: { asForegroundService: true, foregroundServiceTypes } },
    ]);
  },
);

test("keeps the headless task pending until the service stops", async () => {
  await foregroundService.start(NOTICE);
  startServiceTask();
  await foregroundService.start({ ...NOTICE, body: "Location off" });
  expect(await isServiceTaskFinished()).toBe(false);

  await foregroundService.stop();
  expect(getDisplayed()).toEqual([]);
  expect(await isServiceTaskFinished()).toBe(true);
});

test("finishes a headless task that starts after the service has stopped", async () => {
  await foregroundService.start(NOTICE);
  await foregroundService.stop();
  startServiceTask();
  expect(await isServiceTaskFinished()).toBe(true);
});

test("reports an action that is pressed in the background, and no other event", async () => {
  const { EventType } = require("@notifee/react-native");
  const listener = jest.fn();
  foregroundService.subscribeToAction(listener);
  await foregroundService.start(NOTICE);
  const [notification] = getDisplayed();
  const { pressAction } = notification.android.actions[0];

  for (const event of [
    { type: EventType.APP_BLOCKED, detail: { blocked: true } },
    { type: EventType.PRESS, detail: { notification, pressAction: { id: "default" } } },
    { type: EventType.ACTION_PRESS, detail: { notification, pressAction } },
  ]) {
    emitNotifeeEvent(event, { isAppActive: false });
  }
  expect(listener.mock.calls).toEqual([[{ actionId: "leave", tripId: "trip-1" }]]);
});

test("shows no notification on iOS", async () => {
  loadAdapter("ios");
  await foregroundService.start(NOTICE);
  expect(getDisplayed()).toEqual([]);
  await expect(foregroundService.stop()).resolves.toBeUndefined();
});
