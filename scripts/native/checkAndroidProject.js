import assert from "node:assert/strict";
import path from "node:path";
import {
  assertFileExists,
  assertIncludesAll,
  listFiles,
  readJson,
  readText,
  readXml,
} from "./projectFiles.js";

const APP_DIRECTORY = "android/app";
const MAIN_DIRECTORY = `${APP_DIRECTORY}/src/main`;
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/roamcall`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const BUILD_FILE_PATHS = [
  "android/settings.gradle",
  "android/build.gradle",
  `${APP_DIRECTORY}/build.gradle`,
  `${MAIN_DIRECTORY}/jni/CMakeLists.txt`,
];
const REQUIRED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "FOREGROUND_SERVICE_MICROPHONE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECORD_AUDIO",
].map((name) => `android.permission.${name}`);

/** Matches `@type/name` in XML and `R.type.name` in Kotlin. */
const RESOURCE_REFERENCE_PATTERN =
  /(?:@|\bR\.)(color|drawable|font|mipmap|string|style|xml)[/.](\w+)/g;

const getAttributeValues = (elements, name) =>
  elements.map((element) => element[`android:${name}`]);

/** Returns the paths outside android/ that the build files name, after checking that each exists. */
const checkBuildFiles = () =>
  BUILD_FILE_PATHS.flatMap((buildFilePath) =>
    readText(buildFilePath)
      .match(/(\.\.\/)+[\w@./-]+/g)
      .map((relativePath) => {
        const filePath = path.join(path.dirname(buildFilePath), relativePath);
        assertFileExists(filePath, buildFilePath);
        return filePath;
      }),
  );

const listResourceIds = (filePath) => {
  const [type] = path.basename(path.dirname(filePath)).split("-");
  const document = readXml(filePath);
  if (type !== "values") return [`${type}/${path.parse(filePath).name}`];
  return Object.entries(document.resources[0])
    .filter(([, elements]) => Array.isArray(elements))
    .flatMap(([tagName, elements]) => elements.map(({ name }) => `${tagName}/${name}`));
};

const checkResources = (fontPaths) => {
  const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`);
  const resourceIds = [
    ...resourcePaths.flatMap(listResourceIds),
    ...fontPaths.map((fontPath) => `font/${path.parse(fontPath).name.toLowerCase()}`),
  ];
  for (const filePath of [MANIFEST_PATH, ...resourcePaths, ...listFiles(KOTLIN_DIRECTORY)]) {
    for (const [reference, type, name] of readText(filePath).matchAll(RESOURCE_REFERENCE_PATTERN)) {
      assert(
        resourceIds.includes(`${type}/${name}`),
        `${filePath} names the undefined ${reference}`,
      );
    }
  }
  return resourceIds.length;
};

const checkManifest = () => {
  const [manifest] = readXml(MANIFEST_PATH).manifest;
  const [application] = manifest.application;
  const [activity] = application.activity;

  const permissions = getAttributeValues(manifest["uses-permission"], "name");
  assertIncludesAll(permissions, REQUIRED_PERMISSIONS, MANIFEST_PATH);
  const [serviceTypes] = getAttributeValues(application.service, "foregroundServiceType");
  assertIncludesAll(
    serviceTypes.split("|"),
    ["location", "mediaPlayback", "microphone"],
    MANIFEST_PATH,
  );
  const linkElements = activity["intent-filter"].flatMap(({ data }) => data ?? []);
  assertIncludesAll(
    getAttributeValues(linkElements, "scheme"),
    ["roamcall", "https"],
    MANIFEST_PATH,
  );

  for (const className of getAttributeValues([application, activity], "name")) {
    assertFileExists(`${KOTLIN_DIRECTORY}/${className.slice(1)}.kt`, MANIFEST_PATH);
  }
};

/** Parses the Android project's XML, and checks that each file and resource that it names exists. */
export const checkAndroidProject = () => {
  checkManifest();
  const activityPath = `${KOTLIN_DIRECTORY}/MainActivity.kt`;
  assertIncludesAll(readText(activityPath), [`"${readJson("app.json").name}"`], activityPath);
  const externalPaths = checkBuildFiles();
  const resourceCount = checkResources(
    externalPaths.filter((filePath) => filePath.endsWith(".ttf")),
  );
  return `${resourceCount} resources, ${externalPaths.length} external paths`;
};
